import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCustomersQuery } from '../../../../api/customers';
import {
  Chip,
  EmptyState,
  HorizontalScroll,
  QueryList,
  Screen,
  SearchInput,
} from '../../../../components/ui';
import { useDebouncedValue } from '../../../../lib/useDebouncedValue';
import { useWorkplace } from '../../workplace/useWorkplace';
import { CustomerRow } from '../components/CustomerRow';

function NoCustomers({ isFiltered, onClearFilters }) {
  const navigation = useNavigation();
  return isFiltered ? (
    <EmptyState
      icon="account-search-outline"
      title="ไม่พบลูกค้า"
      message="ไม่มีลูกค้าที่ตรงกับคำค้นหาหรือตัวกรองนี้"
      action={{ label: 'ดูลูกค้าทั้งหมด', variant: 'outline', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="card-account-details-outline"
      title="ยังไม่มีลูกค้า"
      message="ผู้ที่จอง เติมเงิน หรือแชทจะแสดงที่นี่"
      action={{ label: 'แชร์ลิงก์ร้าน', onPress: () => navigation.navigate('ShopLink') }}
    />
  );
}

export function CustomersScreen({ route }) {
  const { storeId } = useWorkplace();
  const [searchText, setSearchText] = useState('');
  const [hasBalance, setHasBalance] = useState(route.params?.filter === 'hasBalance');
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useCustomersQuery(storeId, searchQuery, { hasBalance });
  // Placeholder data is the result of the previous filter.
  const isFiltered = searchQuery !== '' || hasBalance || query.isPlaceholderData;

  function clearFilters() {
    setSearchText('');
    setHasBalance(false);
  }

  return (
    <Screen title="ลูกค้า" updatedAt={query.dataUpdatedAt}>
      <QueryList
        isGrouped
        query={query}
        header={
          <>
            <SearchInput
              placeholder="ค้นหาชื่อหรือเบอร์โทร"
              value={searchText}
              onChangeText={setSearchText}
            />
            <HorizontalScroll role="radiogroup">
              <Chip label="ทั้งหมด" isSelected={!hasBalance} onPress={() => setHasBalance(false)} />
              <Chip
                label="มีเงินในกระเป๋า"
                isSelected={hasBalance}
                onPress={() => setHasBalance(true)}
              />
            </HorizontalScroll>
          </>
        }
        getKey={(customer) => customer.customerId}
        renderItem={(customer) => <CustomerRow customer={customer} />}
        emptyState={<NoCustomers isFiltered={isFiltered} onClearFilters={clearFilters} />}
      />
    </Screen>
  );
}
