import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { invalidateCustomer, useCustomerHistoryQuery } from '../../../../api/customers';
import {
  Button,
  EmptyState,
  Footer,
  QueryList,
  Row,
  SectionHeader,
  SegmentedControl,
} from '../../../../components/ui';
import { PointsEntryRow } from '../../../loyalty/components/PointsEntryRow';
import { WalletEntryRow } from '../../../wallet/components/WalletEntryRow';
import { RowButton } from '../../workplace/components/RowButton';
import { useWorkplace } from '../../workplace/useWorkplace';
import { CustomerBookingRow } from '../components/CustomerBookingRow';
import { CustomerScreen } from '../components/CustomerScreen';
import { CustomerSummary } from '../components/CustomerSummary';

const HISTORIES = {
  bookings: {
    label: 'การจอง',
    EntryRow: CustomerBookingRow,
    actions: [],
    emptyState: {
      icon: 'calendar-blank-outline',
      title: 'ยังไม่เคยจอง',
      message: 'คุณจองให้ลูกค้าได้จากปุ่มด้านล่าง',
    },
  },
  'wallet-entries': {
    label: 'กระเป๋าเงิน',
    EntryRow: WalletEntryRow,
    actions: [
      { label: 'ปรับยอดเงิน', routeName: 'AdjustBalance' },
      { label: 'โอนเงินคืน', routeName: 'Payout' },
    ],
    emptyState: {
      icon: 'wallet-outline',
      title: 'ยังไม่มีรายการ',
      message: 'การเติมเงินและการจ่ายจากกระเป๋าจะแสดงที่นี่',
    },
  },
  'points-entries': {
    label: 'แต้ม',
    EntryRow: PointsEntryRow,
    actions: [{ label: 'ปรับแต้ม', routeName: 'AdjustPoints' }],
    emptyState: { icon: 'star-outline', title: 'ยังไม่มีแต้ม', message: 'ลูกค้าจะได้รับแต้มเมื่อใช้บริการเสร็จ' },
  },
};

const HISTORY_OPTIONS = Object.entries(HISTORIES).map(([value, { label }]) => ({ value, label }));

function CustomerDetail({ storeId, customer }) {
  const navigation = useNavigation();
  const { isOwner } = useWorkplace();
  const { customerId } = customer;
  const [resource, setResource] = useState('bookings');
  const query = useCustomerHistoryQuery(storeId, customerId, resource);
  const { EntryRow, actions, emptyState } = HISTORIES[resource];

  const header = (
    <>
      <CustomerSummary storeId={storeId} customer={customer} />
      {isOwner ? (
        <SegmentedControl options={HISTORY_OPTIONS} value={resource} onChange={setResource} />
      ) : (
        <SectionHeader title={HISTORIES.bookings.label} />
      )}
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(({ label, routeName }) => (
            <RowButton
              key={routeName}
              label={label}
              onPress={() => navigation.navigate(routeName, { customerId })}
            />
          ))}
        </Row>
      )}
    </>
  );
  return (
    <>
      <QueryList
        isGrouped
        query={{ ...query, refetch: () => invalidateCustomer(storeId, customerId) }}
        header={header}
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyState={<EmptyState {...emptyState} />}
      />
      <Footer>
        <Button
          needsNetwork
          icon="calendar-plus"
          label="จองให้ลูกค้า"
          onPress={() => navigation.navigate('AddBooking', { customerId })}
        />
      </Footer>
    </>
  );
}

export const CustomerDetailScreen = () => (
  <CustomerScreen title="ข้อมูลลูกค้า" Content={CustomerDetail} />
);
