import { z } from 'zod';

import { allowBlank, createTextSchema, phoneNumberSchema } from '../../../lib/validation';
import { isActive, listBranchStaff } from '../workplace/catalog';

/** Produces `source`, and the fields of `OperatorBookingCreate` but for `requestId` and `start`. */
export const bookingSchema = z
  .object({
    source: z.enum(['walk_in', 'phone']),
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
export function listChoices({ branch, services, staff }, { serviceId, staffId }) {
  const branchStaff = listBranchStaff(staff, branch.id).filter(isActive);
  const performedServiceIds = branchStaff
    .filter(({ id }) => !staffId || id === staffId)
    .flatMap(({ serviceIds }) => serviceIds);
  return {
    services: services.filter(({ id, active }) => active && performedServiceIds.includes(id)),
    staffList: branchStaff.filter(({ serviceIds }) => !serviceId || serviceIds.includes(serviceId)),
  };
}

export function getDefaultValues(
  workplace,
  { source = 'phone', customerId = null, staffId = null },
) {
  const { services } = listChoices(workplace, { staffId });
  const serviceId = services.length === 1 ? services[0].id : '';
  return { source, customerId, guestName: '', guestPhone: '', serviceId, staffId };
}
