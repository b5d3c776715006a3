import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CompactBranchCard } from './BranchCard';
import { useAdapters } from '../../../adapters/context';
import { Button, Stack } from '../../../components/ui';
import { spacing } from '../../../theme';

/** `query` has at least one card. */
export function BranchMap({ query }) {
  const { MapView } = useAdapters();
  const [selectedBranchId, setSelectedBranchId] = useState(null);
  const cards = query.data;
  const selectedCard = cards.find((card) => card.branchId === selectedBranchId) ?? cards[0];
  const markers = cards.map((card) => ({
    id: card.branchId,
    lat: card.lat,
    lng: card.lng,
    title: card.store.name,
    isSelected: card === selectedCard,
  }));

  return (
    <Stack grow>
      <Stack grow>
        <MapView center={selectedCard} markers={markers} onMarkerPress={setSelectedBranchId} />
        {query.hasNextPage && (
          <Button
            isCompact
            variant="outline"
            label="แสดงร้านเพิ่ม"
            isLoading={query.isFetchingNextPage}
            style={styles.moreButton}
            onPress={query.fetchNextPage}
          />
        )}
      </Stack>
      <Stack padding="md">
        <CompactBranchCard card={selectedCard} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  moreButton: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
});
