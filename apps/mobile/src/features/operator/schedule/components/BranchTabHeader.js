import { useWindowDimensions } from 'react-native';

import { Button, IconButton, TabHeader } from '../../../../components/ui';
import { BranchSwitcher } from '../../workplace/components/BranchSwitcher';
import { useWorkplace } from '../../workplace/useWorkplace';

// Above this text size, a labelled button leaves no room for the title.
const MAX_LABEL_FONT_SCALE = 1.3;

function AddButton(props) {
  const { fontScale } = useWindowDimensions();
  return fontScale > MAX_LABEL_FONT_SCALE ? (
    <IconButton icon="plus" tone="action" {...props} />
  ) : (
    <Button isCompact needsNetwork icon="plus" {...props} />
  );
}

/** The header of a tab that shows one branch's bookings. `actions` precede the add button. */
export function BranchTabHeader({ title, actions, addLabel, onAddPress }) {
  const { branch } = useWorkplace();
  return (
    <TabHeader
      title={title}
      actions={
        <>
          {actions}
          {branch.isBookable && <AddButton label={addLabel} onPress={onAddPress} />}
        </>
      }
    >
      <BranchSwitcher />
    </TabHeader>
  );
}
