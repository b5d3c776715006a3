import { Chip, HorizontalScroll } from '../../../../components/ui';

export function BranchFilter({ branches, value, onChange }) {
  return (
    <HorizontalScroll role="radiogroup">
      {branches.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
    </HorizontalScroll>
  );
}
