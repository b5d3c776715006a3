import { formatMinutes } from '../../lib/dates';
import { formatServicePrice } from '../../lib/money';
import { joinParts } from '../../lib/text';

export const ANY_STAFF_LABEL = 'ใครก็ได้ที่ว่าง';

export const describeService = (service) =>
  joinParts(formatMinutes(service.durationMin), formatServicePrice(service));

export function listBranchServices(shop, branch) {
  return shop.services.filter((service) => branch.serviceIds.includes(service.id));
}

export function listQualifiedStaff(staffList, { branchId, serviceId }) {
  return staffList.filter(
    (staff) => staff.active && staff.branchId === branchId && staff.serviceIds.includes(serviceId),
  );
}

/** Returns the rows that a booking step's parameters name, or null if one is no longer offered. */
export function resolveSelection(shop, { branchId, serviceId, staffId }) {
  const branch = shop.branches.find(({ id }) => id === branchId);
  const service = branch && listBranchServices(shop, branch).find(({ id }) => id === serviceId);
  const staff = listQualifiedStaff(shop.staff, { branchId, serviceId }).find(
    ({ id }) => id === staffId,
  );
  const isOffered = branch && (service || !serviceId) && (staff || !staffId);
  return isOffered ? { shop, branch, service, staff } : null;
}
