import { Chip, HorizontalScroll } from '../../../components/ui';
import { CATEGORIES } from '../../../lib/categories';

export function CategoryFilter({ value, onChange }) {
  return (
    <HorizontalScroll role="radiogroup" aria-label="ประเภทร้าน">
      <Chip label="ทั้งหมด" isSelected={value === null} onPress={() => onChange(null)} />
      {Object.entries(CATEGORIES).map(([category, { label, icon }]) => (
        <Chip
          key={category}
          label={label}
          icon={icon}
          isSelected={value === category}
          onPress={() => onChange(category)}
        />
      ))}
    </HorizontalScroll>
  );
}
