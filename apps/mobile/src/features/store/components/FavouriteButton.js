import { useFavouriteStoreIdsQuery, useSetFavouriteMutation } from '../../../api/favourites';
import { IconButton } from '../../../components/ui';
import { showErrorToast } from '../../../state/toast';
import { useSignedInAction } from '../../auth/useSignedInAction';

export function FavouriteButton({ store }) {
  const { data: favouriteIds = [] } = useFavouriteStoreIdsQuery();
  const mutation = useSetFavouriteMutation(store.id);
  const isFavourite = mutation.isPending ? mutation.variables : favouriteIds.includes(store.id);
  const toggleFavourite = useSignedInAction(() =>
    mutation.mutate(!isFavourite, { onError: showErrorToast }),
  );
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={`ร้านโปรด ${store.name}`}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'favourite' : 'primary'}
      tone="surface"
      onPress={toggleFavourite}
    />
  );
}
