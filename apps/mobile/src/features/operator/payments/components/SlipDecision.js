import { useState } from 'react';

import { ApproveDialog } from './ApproveDialog';
import { RejectSheet } from './RejectSheet';
import { Button, Grid, SummaryRow, Text } from '../../../../components/ui';
import { TopupStatusNotice } from '../../../wallet/components/TopupStatusNotice';

const MIN_BUTTON_WIDTH = 140;

/** The buttons that decide a pending `topup`, or else the decision. */
export function SlipDecision({ topup }) {
  const [decision, setDecision] = useState(null);
  const closeOverlay = () => setDecision(null);
  return (
    <>
      {topup.status === 'pending' ? (
        <>
          <Text variant="caption" align="center">
            ดูยอดเงินเข้าในบัญชีของร้านก่อนอนุมัติ
          </Text>
          <Grid minColumnWidth={MIN_BUTTON_WIDTH}>
            <Button
              needsNetwork
              variant="dangerOutline"
              label="ไม่อนุมัติ"
              onPress={() => setDecision('reject')}
            />
            <Button needsNetwork label="อนุมัติ" onPress={() => setDecision('approve')} />
          </Grid>
        </>
      ) : (
        <>
          <TopupStatusNotice entry={topup} />
          {topup.operatorName && <SummaryRow label="ทำรายการโดย" value={topup.operatorName} />}
        </>
      )}
      {decision === 'approve' && <ApproveDialog topup={topup} onClose={closeOverlay} />}
      {decision === 'reject' && <RejectSheet topup={topup} onClose={closeOverlay} />}
    </>
  );
}
