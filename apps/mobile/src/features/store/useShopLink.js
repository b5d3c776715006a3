import { useAdapters } from '../../adapters/context';

/** Returns a shop's address in the mini-app, and a function that shares it. `branch` is optional. */
export function useShopLink(store, branch) {
  const { miniAppUrl, files } = useAdapters();
  const storeUrl = `${miniAppUrl}/shops/${store.id}`;
  const url = branch ? `${storeUrl}?branchId=${branch.id}` : storeUrl;
  const name = branch ? `${store.name} ${branch.name}` : store.name;
  return { url, name, shareLink: () => files.shareLink({ title: `จองคิว ${name}`, url }) };
}
