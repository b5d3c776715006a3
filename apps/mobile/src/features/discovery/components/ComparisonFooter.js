import { useNavigation } from '@react-navigation/native';

import { Button, Footer, Row, Stack } from '../../../components/ui';

const MIN_BRANCH_COUNT = 2;

export function ComparisonFooter({ branchIds, onClose }) {
  const navigation = useNavigation();
  const missingCount = MIN_BRANCH_COUNT - branchIds.length;

  function openComparison() {
    navigation.navigate('Compare', { branchIds: branchIds.join(',') });
    onClose();
  }

  return (
    <Footer>
      <Row>
        <Button variant="text" label="ยกเลิก" onPress={onClose} />
        <Stack grow>
          <Button
            label={
              missingCount > 0 ? `เลือกอีก ${missingCount} ร้าน` : `เปรียบเทียบ ${branchIds.length} ร้าน`
            }
            disabled={missingCount > 0}
            onPress={openComparison}
          />
        </Stack>
      </Row>
    </Footer>
  );
}
