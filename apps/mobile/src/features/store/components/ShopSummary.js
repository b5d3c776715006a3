import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PromotionNotice } from './PromotionNotice';
import { RatingSummary } from '../../../components/RatingSummary';
import { Icon, OptionSheet, Pill, Row, Stack, Text, TextLink } from '../../../components/ui';
import { formatDateTime, formatTime } from '../../../lib/dates';
import { formatDistance } from '../../../lib/numbers';
import { joinParts } from '../../../lib/text';
import { useIsSignedIn } from '../../../state/session';
import { colors, radii } from '../../../theme';
import { NextBookingCard } from '../../booking/components/NextBookingCard';

function OpenStatus({ branch: { isOpen, openStatusChangesAt } }) {
  return (
    <>
      <Pill tone={isOpen ? 'success' : 'neutral'} label={isOpen ? 'เปิดอยู่' : 'ปิดอยู่'} />
      {isOpen && !openStatusChangesAt && <Text variant="caption">ตลอด 24 ชั่วโมง</Text>}
      {openStatusChangesAt && (
        <Text variant="caption">
          {isOpen
            ? `ถึง ${formatTime(openStatusChangesAt)} น.`
            : `เปิด ${formatDateTime(openStatusChangesAt)}`}
        </Text>
      )}
    </>
  );
}

function BranchSelector({ branches, branch, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = branches.map(({ id, name, address, distanceMeters }) => ({
    value: id,
    label: name,
    detail: joinParts(formatDistance(distanceMeters), address),
  }));
  return (
    <Row padding="md" style={styles.branch}>
      <Icon name="map-marker-outline" />
      <Text grow variant="strong">
        {joinParts(branch.name, formatDistance(branch.distanceMeters))}
      </Text>
      {branches.length > 1 && (
        <TextLink label={`อีก ${branches.length - 1} สาขา`} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <OptionSheet
          title="เลือกสาขา"
          options={options}
          value={branch.id}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

export function ShopSummary({ shop, branch, onBranchChange }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <Stack gap="sm">
      <View>
        <Text role="heading" variant="title">
          {shop.store.name}
        </Text>
        <Row wrap>
          <RatingSummary rating={shop.store.rating} />
          <OpenStatus branch={branch} />
        </Row>
      </View>
      <Row>
        <TextLink
          icon="wallet-outline"
          trailingIcon="chevron-right"
          label="กระเป๋าเงินและแต้ม"
          onPress={() => navigation.navigate('StoreAccount', { storeId: shop.store.id })}
        />
      </Row>
      {isSignedIn && <NextBookingCard storeId={shop.store.id} />}
      <BranchSelector branches={shop.branches} branch={branch} onChange={onBranchChange} />
      {shop.promotions.map((promotion) => (
        <PromotionNotice key={promotion.id} promotion={promotion} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  branch: { borderWidth: 1, borderColor: colors.outline, borderRadius: radii.md },
});
