import { EmptyState } from './EmptyState';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';
import { getErrorMessage } from '../../lib/errors';

const createRetryAction = (query) => ({ label: 'ลองอีกครั้ง', onPress: () => query.refetch() });

/** What stands in for a query that has no data: a skeleton, or why there is none. */
export function QueryPlaceholder({ query, skeletonCount }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        title="ยังไม่มีข้อมูลในเครื่อง"
        message="ข้อมูลจะแสดงเองเมื่อเชื่อมต่ออินเทอร์เน็ตได้"
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="โหลดข้อมูลไม่สำเร็จ"
        message={getErrorMessage(query.error)}
        action={{ ...createRetryAction(query), variant: 'outline', icon: 'refresh' }}
      />
    );
  }
  return <Skeleton cardCount={skeletonCount} />;
}

/** Offers a retry above data that could not be refreshed. */
export function RefetchErrorNotice({ query }) {
  const error = query.data === undefined ? null : query.error;
  return <ErrorNotice error={error} action={createRetryAction(query)} />;
}

/**
 * A part of a screen that needs `query`. `children` is a function of its data. `skeleton` replaces
 * the default one.
 */
export function QuerySection({ query, skeleton, children }) {
  if (skeleton && query.isLoading) {
    return skeleton;
  }
  if (query.data === undefined) {
    return <QueryPlaceholder query={query} skeletonCount={1} />;
  }
  return (
    <>
      <RefetchErrorNotice query={query} />
      {children(query.data)}
    </>
  );
}

/** A `Screen` that needs `query`. `children` is a function of its data. */
export function QueryScreen({ query, children, ...screenProps }) {
  return (
    <Screen updatedAt={query.dataUpdatedAt} {...screenProps}>
      {query.data === undefined ? (
        <ScrollBody>
          <QueryPlaceholder query={query} />
        </ScrollBody>
      ) : (
        children(query.data)
      )}
    </Screen>
  );
}

/** The `ScrollBody` of a `QueryScreen`: it refreshes `query`, and reports a failed refresh. */
export function QueryBody({ query, children }) {
  return (
    <ScrollBody onRefresh={query.refetch}>
      <RefetchErrorNotice query={query} />
      {children}
    </ScrollBody>
  );
}
