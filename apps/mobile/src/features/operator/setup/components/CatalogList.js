import { StyleSheet } from 'react-native';

import { useStoreSetupQuery } from '../../../../api/stores';
import { Avatar, ListRow, Pill, Row } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { sortActiveFirst } from '../../workplace/catalog';
import { EditableList } from '../../workplace/components/EditableList';
import { useWorkplace } from '../../workplace/useWorkplace';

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

/** An `EditableList` of the rows that `selectRows` takes from the `StoreSetup`. */
export function CatalogList({ selectRows, ...listProps }) {
  const { storeId } = useWorkplace();
  const query = useStoreSetupQuery(storeId, {
    select: (setup) => sortActiveFirst(selectRows(setup)),
  });
  return <EditableList isGrouped query={query} {...listProps} />;
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs },
});
