import { useRewardsQuery } from '../../../../api/loyalty';
import { ListRow, Pill, Row, Screen, Text } from '../../../../components/ui';
import { joinParts } from '../../../../lib/text';
import { RewardIcon } from '../../../loyalty/components/RewardIcon';
import { formatPoints } from '../../../loyalty/points';
import { formatStock } from '../../../loyalty/rewards';
import { EditableList } from '../../workplace/components/EditableList';
import { useWorkplace } from '../../workplace/useWorkplace';

function RewardRow({ reward: { title, kind, costPoints, stock, active }, onPress }) {
  return (
    <ListRow
      title={title}
      leading={<RewardIcon kind={kind} isAvailable={active && stock !== 0} />}
      onPress={onPress}
    >
      <Row wrap>
        <Text variant="caption">
          {joinParts(formatPoints(costPoints), stock > 0 && formatStock(stock))}
        </Text>
        {!active && <Pill tone="neutral" label="ปิดการแลก" />}
        {stock === 0 && <Pill tone="error" label="หมดแล้ว" />}
      </Row>
    </ListRow>
  );
}

export function RewardSetupScreen({ navigation }) {
  const { storeId } = useWorkplace();
  const query = useRewardsQuery(storeId);
  return (
    <Screen title="ของรางวัล" updatedAt={query.dataUpdatedAt}>
      <EditableList
        isGrouped
        query={query}
        renderItem={(reward) => (
          <RewardRow
            reward={reward}
            onPress={() => navigation.navigate('EditReward', { rewardId: reward.id })}
          />
        )}
        emptyStateProps={{
          icon: 'gift-outline',
          title: 'ยังไม่มีของรางวัล',
          message: 'เพิ่มส่วนลดหรือของแถมให้ลูกค้าแลก',
        }}
        addLabel="เพิ่มของรางวัล"
        onAddPress={() => navigation.navigate('EditReward')}
      />
    </Screen>
  );
}
