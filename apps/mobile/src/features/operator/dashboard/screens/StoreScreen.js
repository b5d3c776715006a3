import { Button, Screen, ScrollBody, TabHeader } from '../../../../components/ui';
import { useModeSwitch } from '../../../auth/useModeSwitch';
import { useWorkplace } from '../../workplace/useWorkplace';

export function StoreScreen() {
  const { store } = useWorkplace();
  const { enterCustomerMode } = useModeSwitch();
  return (
    <Screen header={<TabHeader title={store.name} />}>
      <ScrollBody>
        <Button variant="outline" label="กลับไปโหมดลูกค้า" onPress={enterCustomerMode} />
      </ScrollBody>
    </Screen>
  );
}
