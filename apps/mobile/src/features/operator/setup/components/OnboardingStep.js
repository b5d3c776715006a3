import { useRoute } from '@react-navigation/native';

import { IconButton, QueryScreen, StepProgress } from '../../../../components/ui';
import { useModeSwitch } from '../../../auth/useModeSwitch';

const STEP_TITLES = ['เปิดร้านของคุณ', 'สาขาแรก', 'บริการแรก', 'ผู้ให้บริการคนแรก'];

/** The frame of the four first-run steps. `children` is a function of `query`'s data. */
export function OnboardingStep({ step, query, children }) {
  const storeId = useRoute().params?.storeId;
  const { enterOperatorMode } = useModeSwitch();
  const exitButton = storeId && (
    <IconButton icon="close" label="ไว้ทำต่อภายหลัง" onPress={() => enterOperatorMode({ storeId })} />
  );
  return (
    <QueryScreen query={query} title={STEP_TITLES[step - 1]} actions={exitButton}>
      {(data) => (
        <>
          <StepProgress step={step} stepCount={STEP_TITLES.length} />
          {children(data)}
        </>
      )}
    </QueryScreen>
  );
}
