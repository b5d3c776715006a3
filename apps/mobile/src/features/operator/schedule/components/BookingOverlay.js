import { BookingMenu } from './BookingMenu';
import { CancelSheet } from './CancelSheet';
import { NoShowSheet } from './NoShowSheet';
import { ReassignSheet } from './ReassignSheet';
import { Sheet, Text } from '../../../../components/ui';
import { CheckoutSheet } from '../../checkout/components/CheckoutSheet';
import { describeEntry } from '../entryText';

function MenuSheet({ entry, onOpen, onClose }) {
  return (
    <Sheet title="จัดการนัด" onClose={onClose}>
      <Text color="secondaryText">{describeEntry(entry)}</Text>
      <BookingMenu entry={entry} onOpen={onOpen} onNavigate={onClose} />
    </Sheet>
  );
}

const SHEETS_BY_NAME = {
  menu: MenuSheet,
  checkout: CheckoutSheet,
  noShow: NoShowSheet,
  reassign: ReassignSheet,
  cancel: CancelSheet,
};

/**
 * The sheet that is open for a booking. `value` is `{ name, entry }`, or null for none.
 * A screen holds it, since the action in a sheet can remove the card that opened it.
 */
export function BookingOverlay({ value, onChange }) {
  if (!value) {
    return null;
  }
  const OpenSheet = SHEETS_BY_NAME[value.name];
  return (
    <OpenSheet
      entry={value.entry}
      onOpen={(name) => onChange({ ...value, name })}
      onClose={() => onChange(null)}
    />
  );
}
