/** Selectors for the branches, services and staff of a `StoreSetup`. */

export const isActive = ({ active }) => active;

export const findById = (rows, rowId) => rows.find(({ id }) => id === rowId);

export const sortActiveFirst = (rows) =>
  [...rows].sort((left, right) => right.active - left.active);

export const listBranchStaff = (staff, branchId) =>
  staff.filter((staffMember) => staffMember.branchId === branchId);

export const listServiceStaff = (staff, serviceId) =>
  staff.filter(({ serviceIds }) => serviceIds.includes(serviceId));
