/** In ascending order. `tone` is for a `Pill` or an `Avatar`; `textColor` is for `gradients[level]`. */
export const LEVELS = {
  silver: { label: 'ซิลเวอร์', icon: 'medal-outline', tone: 'neutral', textColor: 'heading' },
  gold: { label: 'โกลด์', icon: 'crown', tone: 'warning', textColor: 'heading' },
  platinum: { label: 'แพลทินัม', icon: 'diamond-stone', tone: 'primary', textColor: 'onPrimary' },
};
