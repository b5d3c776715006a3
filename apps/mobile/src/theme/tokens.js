export const colors = {
  primary: '#1B44B8',
  primaryContainer: '#E9EFFF',
  primaryTint: '#DAE4FF',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#DCE5FF',
  heading: '#0F2766',
  action: '#FFC629',
  background: '#F6F8FC',
  surface: '#FFFFFF',
  surfaceMuted: '#E9ECF4',
  outline: '#E1E6F0',
  outlineStrong: '#B9C6E6',
  fieldOutline: '#8592B0',
  text: '#16203A',
  secondaryText: '#55607A',
  success: '#116B3B',
  successContainer: '#E0F5E8',
  warning: '#7A4F00',
  warningContainer: '#FFF4D1',
  error: '#B42318',
  errorContainer: '#FDE9E7',
  star: '#E39A00',
  favourite: '#D6336C',
  line: '#06C755',
  linePressed: 'rgba(0, 0, 0, 0.3)',
  pressed: 'rgba(15, 39, 102, 0.12)',
  highlight: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(15, 39, 102, 0.5)',
  photoScrim: 'rgba(22, 32, 58, 0.78)',
  viewerBackground: '#0A0F1E',
  transparent: 'transparent',
};

/** Foreground and background pairs, as names of `colors`. */
export const tones = {
  primary: { color: 'primary', background: 'primaryContainer' },
  solid: { color: 'onPrimary', background: 'primary' },
  action: { color: 'heading', background: 'action' },
  success: { color: 'success', background: 'successContainer' },
  warning: { color: 'warning', background: 'warningContainer' },
  error: { color: 'error', background: 'errorContainer' },
  neutral: { color: 'secondaryText', background: 'surfaceMuted' },
  surface: { color: 'primary', background: 'surface' },
  overPhoto: { color: 'onPrimary', background: 'photoScrim' },
  plain: { color: 'heading', background: 'transparent' },
};

export const gradients = {
  brand: ['#2453D4', '#0F2766'],
  success: ['#157A45', '#0A4526'],
  inactive: ['#55607A', '#2B3450'],
  silver: ['#F3F5FA', '#BCC5D8'],
  gold: ['#FFE89E', '#F6B81E'],
  platinum: ['#4A5578', '#151B30'],
};

export const categoryGradients = {
  hair_salon: ['#F0A088', '#C9507A'],
  barber: ['#7C93C4', '#2C3E6B'],
  nail_salon: ['#F4A6C8', '#A855B5'],
  beauty_clinic: ['#C3AEF2', '#6D55C4'],
  spa: ['#6FC7B1', '#1F7C86'],
  massage: ['#E3B36C', '#9A5B2B'],
  car_care: ['#6CB8F0', '#2260B8'],
  dental_clinic: ['#7AD3E0', '#2385B0'],
  health_clinic: ['#8FD19A', '#2B8560'],
  other: ['#A9B4CE', '#55607A'],
};

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const sizes = {
  touchTarget: 48,
  control: 52,
  header: 56,
  iconSmall: 18,
  icon: 24,
  iconLarge: 40,
  avatar: 44,
  thumbnail: 72,
};

export const shadows = { card: '0 2px 8px rgba(15, 39, 102, 0.07)' };
