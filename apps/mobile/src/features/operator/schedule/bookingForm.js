import { z } from 'zod';

import { allowBlank, createTextSchema, phoneNumberSchema } from '../../../lib/validation';
import { findById, isActive, listBranchStaff } from '../workplace/catalog';

/** Produces `source`, `branchId`, and `OperatorBookingCreate` without `requestId` and `start`. */
export const bookingSchema = z
  .object({
    source: z.enum(['walk_in', 'phone']),
    branchId: z.string(),
    customerId: z.string().nullable(),
    guestName: allowBlank(createTextSchema(80)),
    guestPhone: allowBlank(phoneNumberSchema),
    serviceId: z.string().min(1, 'กรุณาเลือกบริการ'),
    staffId: z.string().nullable(),
  })
  .refine(({ customerId, guestName }) => customerId !== null || guestName !== null, {
    path: ['guestName'],
    message: 'กรุณากรอกชื่อลูกค้า',
  });

/** Returns the branch's services that `staffId` performs, and its staff who perform `serviceId`. */
export function listChoices({ services, staff }, { branchId, serviceId, staffId }) {
  const branchStaff = listBranchStaff(staff, branchId).filter(isActive);
  const performedServiceIds = branchStaff
    .filter(({ id }) => !staffId || id === staffId)
    .flatMap(({ serviceIds }) => serviceIds);
  return {
    services: services.filter(({ id, active }) => active && performedServiceIds.includes(id)),
    staffList: branchStaff.filter(({ serviceIds }) => !serviceId || serviceIds.includes(serviceId)),
  };
}

/** Returns `serviceId` if it is on offer, else the only service on offer, else an empty string. */
export function resolveServiceId(workplace, { branchId, serviceId, staffId }) {
  const { services } = listChoices(workplace, { branchId, staffId });
  return (services.length === 1 ? services[0] : findById(services, serviceId))?.id ?? '';
}

export function getDefaultValues(
  workplace,
  { source = 'phone', customerId = null, staffId = null },
) {
  const branchId = workplace.branch.id;
  const serviceId = resolveServiceId(workplace, { branchId, staffId });
  return { source, branchId, customerId, guestName: '', guestPhone: '', serviceId, staffId };
}
