import { useState } from 'react';

import { CopyLink } from '../../../../components/CopyLink';
import { PermissionErrorNotice } from '../../../../components/PermissionErrorNotice';
import { QrCode, useQrCodeSaving } from '../../../../components/QrCode';
import {
  Button,
  Card,
  Footer,
  GradientCard,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Stack,
  Text,
} from '../../../../components/ui';
import { useShopLink } from '../../../store/useShopLink';
import { findById, isActive } from '../../workplace/catalog';
import { BranchFilter } from '../../workplace/components/BranchFilter';
import { useWorkplace } from '../../workplace/useWorkplace';

const QR_CODE_SIZE = 216;
const ALL_BRANCHES_OPTION = { id: null, name: 'ทุกสาขา' };

export function ShopLinkScreen() {
  const { store, branches, hasBookableBranch } = useWorkplace();
  const activeBranches = branches.filter(isActive);
  const [branchId, setBranchId] = useState(null);
  const { url, name, shareLink } = useShopLink(store, findById(activeBranches, branchId));
  const [svgRef, saveMutation] = useQrCodeSaving('tamnat-shop.png');

  return (
    <Screen title="ลิงก์ร้าน">
      <ScrollBody>
        {!hasBookableBranch && <Notice tone="warning">ลูกค้าจะจองจากลิงก์นี้ได้เมื่อตั้งค่าร้านครบแล้ว</Notice>}
        {activeBranches.length > 1 && (
          <BranchFilter
            branches={[ALL_BRANCHES_OPTION, ...activeBranches]}
            value={branchId}
            onChange={setBranchId}
          />
        )}
        <GradientCard>
          <Stack align="center" gap="md">
            <Text variant="section" color="onPrimary" align="center">
              {name}
            </Text>
            <Card padding="sm">
              <QrCode
                value={url}
                label={`QR สำหรับจองคิว ${name}`}
                size={QR_CODE_SIZE}
                svgRef={svgRef}
              />
            </Card>
            <Text variant="label" color="action" align="center">
              สแกนจองใน LINE ไม่ต้องติดตั้งแอป
            </Text>
          </Stack>
        </GradientCard>
        <PermissionErrorNotice error={saveMutation.error} />
        <Button
          variant="outline"
          icon="download"
          label="บันทึกรูป QR ไว้พิมพ์"
          isLoading={saveMutation.isPending}
          onPress={saveMutation.mutate}
        />
        <Card>
          <Row wrap justify="space-between">
            <Text variant="strong">ลิงก์สำหรับจอง</Text>
            <CopyLink name="ลิงก์" text={url} />
          </Row>
          <Text selectable variant="caption" color="primary" numberOfLines={1}>
            {url}
          </Text>
          <Text variant="caption">วางไว้ใน LINE หรือเพจของร้าน ให้ลูกค้าจองเองได้ทุกเวลา</Text>
        </Card>
      </ScrollBody>
      <Footer>
        <Button icon="share-variant-outline" label="แชร์ลิงก์" onPress={shareLink} />
      </Footer>
    </Screen>
  );
}
