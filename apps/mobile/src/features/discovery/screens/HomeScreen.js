import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useBranchSearchQuery } from '../../../api/discovery';
import { Button, Row, Screen, SearchInput, Stack } from '../../../components/ui';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { spacing } from '../../../theme';
import { BranchList } from '../components/BranchList';
import { BranchMap } from '../components/BranchMap';
import { CategoryFilter } from '../components/CategoryFilter';
import { HomeHeader } from '../components/HomeHeader';
import { OriginSheet } from '../components/OriginSheet';
import { usePositionTracking } from '../usePositionTracking';

export function HomeScreen() {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(null);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const [isOriginSheetOpen, setIsOriginSheetOpen] = useState(false);
  const positionError = usePositionTracking();
  const query = useBranchSearchQuery({ category, query: useDebouncedValue(searchText.trim()) });
  const openOriginSheet = () => setIsOriginSheetOpen(true);

  function clearFilters() {
    setSearchText('');
    setCategory(null);
  }

  return (
    <Screen header={<HomeHeader onOriginPress={openOriginSheet} />} updatedAt={query.dataUpdatedAt}>
      <Stack gap="md" style={styles.filters}>
        <Row>
          <Stack grow>
            <SearchInput
              placeholder="ร้านหรือบริการ"
              value={searchText}
              onChangeText={setSearchText}
            />
          </Stack>
          <Button
            variant="outline"
            icon={isMapVisible ? 'format-list-bulleted' : 'map-outline'}
            label={isMapVisible ? 'รายการ' : 'แผนที่'}
            style={styles.viewToggle}
            onPress={() => setIsMapVisible(!isMapVisible)}
          />
        </Row>
        <CategoryFilter value={category} onChange={setCategory} />
      </Stack>
      {isMapVisible && query.data?.length > 0 ? (
        <BranchMap query={query} />
      ) : (
        <BranchList
          query={query}
          hasFilters={searchText !== '' || category !== null}
          hasPositionError={positionError !== null}
          onFiltersClear={clearFilters}
          onOriginPress={openOriginSheet}
        />
      )}
      {isOriginSheetOpen && <OriginSheet onClose={() => setIsOriginSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  viewToggle: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
