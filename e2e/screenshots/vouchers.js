import { createReward, redeemReward } from '../support/walletFactories';

export const ITEM_REWARD = {
  title: 'ทรีตเมนต์น้ำผึ้งและน้ำมันมะพร้าวสกัดเย็น ขนาดพกพา',
  kind: 'item',
  costPoints: 10,
  stock: 3,
};

export async function createItemVoucher(seed) {
  return redeemReward(seed.customer, seed, await createReward(seed, ITEM_REWARD));
}

export async function createUsedVoucher(seed) {
  const { code } = await createItemVoucher(seed);
  return seed.owner.post(`/stores/${seed.store.id}/vouchers/${code}/fulfill`);
}
