import { Avatar } from './Avatar';
import { RowGroup } from './ListRow';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

/** Chooses one of `options`, a list of `{ value, label, detail?, icon? }`, and closes. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function handleSelect(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={`${option.value}`}
            title={option.label}
            subtitle={option.detail}
            leading={option.icon && <Avatar icon={option.icon} />}
            isSelected={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
