import { FlatList, StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { QueryPlaceholder, RefetchErrorNotice } from './QueryState';
import { useScrollProps } from './ScrollBody';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { colors, radii, spacing } from '../../theme';

function GroupedItem({ isFirst, isLast, children }) {
  return (
    <View style={[styles.groupedItem, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/**
 * A virtualized list of `query.data`, with paging, pull to refresh and every query state.
 * `renderItem(item)` returns a card or, with `isGrouped`, a row of one long card.
 */
export function QueryList({
  query,
  renderItem,
  getKey = (item) => item.id,
  header,
  emptyState,
  isGrouped,
}) {
  const items = query.data ?? [];

  function renderCell({ item, index }) {
    return isGrouped ? (
      <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </GroupedItem>
    ) : (
      <View style={styles.spaced}>{renderItem(item)}</View>
    );
  }

  function handleEndReached() {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlatList
      {...useScrollProps(query.refetch)}
      data={items}
      keyExtractor={(item) => `${getKey(item)}`}
      renderItem={renderCell}
      onEndReached={handleEndReached}
      ListHeaderComponent={
        <Stack gap="md" style={(header || query.isError) && styles.spaced}>
          {header}
          <RefetchErrorNotice query={query} />
        </Stack>
      }
      ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.md },
  groupedItem: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastItem: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});
