import { Button, TabHeader } from '../../../../components/ui';
import { NotificationBell } from '../../../notifications/components/NotificationBell';
import { BranchSwitcher } from '../../workplace/components/BranchSwitcher';
import { useWorkplace } from '../../workplace/useWorkplace';

/** The header of a tab that shows one branch's bookings, with the button that adds one. */
export function BranchTabHeader({ title, addLabel, onAddPress }) {
  const { branch } = useWorkplace();
  const addButton = (
    <Button isCompact needsNetwork icon="plus" label={addLabel} onPress={onAddPress} />
  );
  return (
    <TabHeader
      title={title}
      actions={
        <>
          <NotificationBell />
          {branch.isBookable && addButton}
        </>
      }
    >
      <BranchSwitcher />
    </TabHeader>
  );
}
