import { Chip, HorizontalScroll } from '../../../components/ui';
import { ANY_STAFF_LABEL } from '../shopSelection';

/** A null `value` is any of `staffList`. */
export function StaffChips({ staffList, value, onChange }) {
  return (
    <HorizontalScroll role="radiogroup" aria-label="ผู้ให้บริการ">
      {[{ id: null, name: ANY_STAFF_LABEL }, ...staffList].map(({ id, name }) => (
        <Chip key={`${id}`} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
    </HorizontalScroll>
  );
}
