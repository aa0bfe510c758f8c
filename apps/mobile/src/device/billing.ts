import { CREDIT_PACKS, getPack } from '@sotto/shared';
import { Platform } from 'react-native';

import type { Billing } from '@/services';
import { StoreBilling } from '../../modules/store-billing';

export const billing: Billing = {
  platform: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',

  async listPacks() {
    const productIds = CREDIT_PACKS.map((pack) => pack.productId);
    const products = await StoreBilling.listProducts(productIds);
    const packs = CREDIT_PACKS.flatMap((pack) => {
      const product = products.find(({ productId }) => productId === pack.productId);
      return product ? [{ ...pack, displayPrice: product.displayPrice }] : [];
    });
    if (packs.length === 0) throw new Error(`The store knows none of ${productIds.join(', ')}`);
    return packs;
  },

  purchase: (packId) => StoreBilling.purchaseProduct(getPack(packId).productId),
  listUnfinishedPurchases: () => StoreBilling.listUnfinishedPurchases(),
  finishPurchase: (transactionId) => StoreBilling.finishPurchase(transactionId),

  subscribe(listener) {
    const subscription = StoreBilling.addListener('onPurchase', listener);
    return () => subscription.remove();
  },
};
