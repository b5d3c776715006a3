import { LinkRow } from './LinkRow';
import { useOperatedStoresQuery } from '../../../api/stores';
import { StoreAvatar } from '../../../components/StoreCover';
import { ErrorNotice, ListCard, ListRow, SectionHeader } from '../../../components/ui';
import { joinParts } from '../../../lib/text';
import { useModeSwitch } from '../../auth/useModeSwitch';

const ROLE_LABELS = { owner: 'เจ้าของร้าน', staff: 'ทีมงาน' };

export function OperatorSection() {
  const { data: operatedStores = [], error, refetch } = useOperatedStoresQuery();
  const { enterOperatorMode } = useModeSwitch();
  return (
    <>
      <SectionHeader title="สำหรับร้าน" />
      <ErrorNotice error={error} action={{ label: 'ลองอีกครั้ง', onPress: refetch }} />
      <ListCard>
        {operatedStores.map(({ store, role }) => (
          <ListRow
            key={store.id}
            title={store.name}
            subtitle={joinParts('เข้าโหมดร้าน', ROLE_LABELS[role])}
            leading={<StoreAvatar store={store} />}
            onPress={() => enterOperatorMode({ storeId: store.id })}
          />
        ))}
        <LinkRow
          icon="store-plus-outline"
          title={operatedStores.length > 0 ? 'เปิดร้านใหม่' : 'เปิดร้านของคุณ'}
          routeName="Operator"
          params={{ screen: 'CreateStore' }}
        />
        <LinkRow
          icon="account-key-outline"
          title="เข้าร่วมทีมงานด้วยรหัสเชิญ"
          routeName="Operator"
          params={{ screen: 'JoinStore' }}
        />
      </ListCard>
    </>
  );
}
