/** Selectors for the branches, services and staff of a `StoreSetup`. */
import { formatMinutes } from '../../../lib/dates';
import { formatServicePrice } from '../../../lib/money';
import { joinParts } from '../../../lib/text';

export const isActive = ({ active }) => active;

export const findById = (rows, rowId) => rows.find(({ id }) => id === rowId);

export const sortActiveFirst = (rows) =>
  [...rows].sort((left, right) => right.active - left.active);

export const listBranchStaff = (staff, branchId) =>
  staff.filter((staffMember) => staffMember.branchId === branchId);

export const listPerformers = (staff, serviceId) =>
  staff.filter(({ serviceIds }) => serviceIds.includes(serviceId));

/** "60 นาที · ฿500" */
export const describeService = (service) =>
  joinParts(formatMinutes(service.durationMin), formatServicePrice(service));
