/** The values that each form starts with: those of a saved row, or else the defaults of a new one. */
import { DEFAULT_HOURS_GROUP, groupHours } from './hours';
import { ISO_WEEKDAYS } from '../../../lib/dates';
import { formatNumber } from '../../../lib/numbers';
import { isActive, listServiceStaff } from '../workplace/catalog';

const DEFAULT_SLOT_MINUTES = 30;

const listIds = (rows) => rows.map(({ id }) => id);

export function getStoreValues(store) {
  const newStore = { name: '', category: null, description: '', photos: [] };
  return { ...(store ?? newStore), pendingFile: null };
}

export function getBranchValues({ branches: [firstBranch] }, branch) {
  if (branch) {
    const { lat, lng, hours } = branch;
    return { ...branch, position: { lat, lng }, hoursGroups: groupHours(hours) };
  }
  return {
    name: firstBranch ? '' : 'สาขาหลัก',
    phone: '',
    address: '',
    position: null,
    hoursGroups: firstBranch ? groupHours(firstBranch.hours) : [DEFAULT_HOURS_GROUP],
    slotMinutes: firstBranch?.slotMinutes ?? DEFAULT_SLOT_MINUTES,
    active: true,
  };
}

export function getServiceValues({ staff }, service) {
  if (service) {
    return {
      ...service,
      priceBaht: formatNumber(service.priceBaht),
      durationMin: `${service.durationMin}`,
      staffIds: listIds(listServiceStaff(staff, service.id)),
    };
  }
  return {
    name: '',
    priceBaht: '',
    isStartingPrice: false,
    durationMin: '60',
    bufferMinutes: 0,
    staffIds: listIds(staff.filter(isActive)),
    active: true,
  };
}

export function getStaffValues({ services }, staffMember, defaultBranchId) {
  const newStaffMember = {
    name: '',
    branchId: defaultBranchId,
    serviceIds: listIds(services.filter(isActive)),
    workingWeekdays: ISO_WEEKDAYS,
    photos: [],
    active: true,
  };
  return { ...(staffMember ?? newStaffMember), pendingFile: null };
}

export function getTimeOffValues(staff) {
  return {
    staffId: staff.length === 1 ? staff[0].id : null,
    isWholeDay: true,
    dates: null,
    times: { start: '13:00', end: '15:00' },
  };
}
