/** In ascending order. `tone` is for a `Pill` or an `Avatar`. */
export const LEVELS = {
  silver: { label: 'ซิลเวอร์', icon: 'medal-outline', tone: 'neutral' },
  gold: { label: 'โกลด์', icon: 'crown', tone: 'warning' },
  platinum: { label: 'แพลทินัม', icon: 'diamond-stone', tone: 'primary' },
};
