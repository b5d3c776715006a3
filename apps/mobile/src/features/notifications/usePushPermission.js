import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../adapters/context';
import { queryClient } from '../../api/queryClient';
import { showErrorToast } from '../../state/toast';

const QUERY_KEY = ['pushPermission'];

/** `status` is read again when the app returns to the foreground, as from the system's settings. */
export function usePushPermission() {
  const { pushService } = useAdapters();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushService.getPermissionStatus(),
    networkMode: 'always',
  });
  const mutation = useMutation({
    mutationFn: () => pushService.register(),
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
    onError: showErrorToast,
  });
  return { status: query.data, requestPermission: mutation.mutate };
}
