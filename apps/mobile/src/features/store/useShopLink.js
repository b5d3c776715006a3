import { useAdapters } from '../../adapters/context';

/** Returns a shop's address in the mini-app, and a function that shares it. */
export function useShopLink(store) {
  const { miniAppUrl, files } = useAdapters();
  const url = `${miniAppUrl}/shops/${store.id}`;
  return { url, shareLink: () => files.shareLink({ title: `จองคิว ${store.name}`, url }) };
}
