/** `staffTitle` is what customers of that kind of store call the person who serves them. */
export const CATEGORIES = {
  hair_salon: { label: 'ทำผม', icon: 'content-cut', staffTitle: 'ช่าง' },
  massage: { label: 'นวด', icon: 'hand-heart-outline', staffTitle: 'หมอนวด' },
  spa: { label: 'สปา', icon: 'spa-outline', staffTitle: 'พนักงาน' },
  dental_clinic: { label: 'ทำฟัน', icon: 'tooth-outline', staffTitle: 'ทันตแพทย์' },
  barber: { label: 'ตัดผมชาย', icon: 'mustache', staffTitle: 'ช่าง' },
  nail_salon: { label: 'ทำเล็บ', icon: 'hand-back-right-outline', staffTitle: 'ช่าง' },
  beauty_clinic: {
    label: 'คลินิกความงาม',
    icon: 'face-woman-shimmer-outline',
    staffTitle: 'ผู้ให้บริการ',
  },
  health_clinic: { label: 'คลินิกสุขภาพ', icon: 'stethoscope', staffTitle: 'ผู้ให้บริการ' },
  car_care: { label: 'คาร์แคร์', icon: 'car-wash', staffTitle: 'ช่าง' },
  other: { label: 'อื่น ๆ', icon: 'storefront-outline', staffTitle: 'ผู้ให้บริการ' },
};
