import { QueryList } from '../../../components/ui';

/** A `QueryList` whose header shows `accountQuery`, so its refresh and retry cover both queries. */
export function AccountList({ accountQuery, query, ...props }) {
  const combinedQuery = {
    ...query,
    error: query.error ?? accountQuery.error,
    refetch: () => Promise.all([query.refetch(), accountQuery.refetch()]),
  };
  return <QueryList query={combinedQuery} {...props} />;
}
