import { Switch } from 'react-native-paper';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

/** A `ListRow` that is a radio button or, with `role`, a checkbox. */
export function OptionRow({ role = 'radio', isSelected, ...props }) {
  const icons = ICONS_BY_ROLE[role];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <Icon
          name={isSelected ? icons.on : icons.off}
          color={isSelected ? 'primary' : 'fieldOutline'}
        />
      }
      {...props}
    />
  );
}

export function SwitchRow({ value, onChange, disabled, ...props }) {
  return (
    <ListRow
      trailing={
        <Switch
          // The native switch ignores aria-label.
          accessibilityLabel={props.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      }
      {...props}
    />
  );
}
