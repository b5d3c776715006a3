import { StyleSheet } from 'react-native';

import { useStoreSetupQuery } from '../../../../api/stores';
import {
  Avatar,
  Button,
  EmptyState,
  Footer,
  ListRow,
  Pill,
  QueryList,
  Row,
} from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { useWorkplace } from '../../workplace/useWorkplace';
import { sortActiveFirst } from '../catalog';

/** A branch, service or staff member. `warning` says why an active `row` can't be booked. */
export function CatalogRow({ row, icon, warning, children, ...props }) {
  const status = row.active ? warning : 'ปิดใช้งาน';
  return (
    <ListRow
      title={row.name}
      titleColor={row.active ? 'text' : 'secondaryText'}
      leading={<Avatar icon={icon} name={row.name} tone={row.active ? 'primary' : 'neutral'} />}
      {...props}
    >
      {children}
      {status && (
        <Row style={styles.status}>
          <Pill label={status} tone={row.active ? 'warning' : 'neutral'} />
        </Row>
      )}
    </ListRow>
  );
}

/** A screen's body and footer: the rows that `selectRows` takes from the `StoreSetup`, and an add button. */
export function CatalogList({
  selectRows,
  renderRow,
  header,
  emptyStateProps,
  addLabel,
  onAddPress,
}) {
  const { storeId } = useWorkplace();
  const query = useStoreSetupQuery(storeId, {
    select: (setup) => sortActiveFirst(selectRows(setup)),
  });
  const addAction = { label: addLabel, icon: 'plus', onPress: onAddPress };
  return (
    <>
      <QueryList
        isGrouped
        query={query}
        header={header}
        renderItem={renderRow}
        emptyState={<EmptyState {...emptyStateProps} action={addAction} />}
      />
      {query.data?.length > 0 && (
        <Footer>
          <Button {...addAction} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs },
});
