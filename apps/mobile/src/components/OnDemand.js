import { useQuery } from '@tanstack/react-query';

import { QueryPlaceholder, Spinner, Stack } from './ui';
import { AppError } from '../lib/errors';

/**
 * Shows code that the mini-app downloads only when it is needed. `children` is a function of the
 * module. Unlike with `React.lazy`, a failed download can be retried. `placeholder` replaces both
 * the spinner and the retry button.
 */
export function OnDemand({ name, importModule, placeholder, children }) {
  const query = useQuery({
    queryKey: ['module', name],
    async queryFn() {
      try {
        return await importModule();
      } catch (error) {
        throw new AppError({ code: 'network_unavailable', message: error.message });
      }
    },
    // The phone's bundle holds every module.
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
  });
  if (query.data) {
    return children(query.data);
  }
  return (
    placeholder ?? (
      <Stack grow justify="center" padding="lg">
        {query.isError ? <QueryPlaceholder query={query} /> : <Spinner size="large" />}
      </Stack>
    )
  );
}
