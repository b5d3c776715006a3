/** @import { Mutation, Query } from './queries' */
import { client } from './client';
import { invalidatePaths, useApiMutation, useApiQuery } from './queries';
import { useIsSignedIn } from '../state/session';

/** @returns {Query<string[]>} */
export function useFavouriteStoreIdsQuery() {
  // Every card has a heart, so mounting one must not cause a request.
  return useApiQuery('/me/favourites', { enabled: useIsSignedIn(), refetchOnMount: false });
}

/** @returns {Mutation<boolean>} */
export function useSetFavouriteMutation(storeId) {
  const path = `/me/favourites/${storeId}`;
  return useApiMutation(
    (isFavourite) => (isFavourite ? client.put(path) : client.delete(path)),
    [],
    // Awaited, so that the mutation stays pending until the list shows its result.
    { onSettled: () => invalidatePaths(['/me/favourites', '/discovery/favourites']) },
  );
}
