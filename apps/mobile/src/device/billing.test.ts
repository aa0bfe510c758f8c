import { Platform } from 'react-native';

import { StoreBilling } from '../../modules/store-billing';
import { billing } from './billing';

jest.mock('../../modules/store-billing', () => ({
  StoreBilling: {
    listProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    finishPurchase: jest.fn(),
    addListener: jest.fn(),
  },
}));

const nativeModule = jest.mocked(StoreBilling);

test('names the store of the platform', () => {
  expect([Platform.OS, billing.platform].join()).toMatch(/^(ios,appStore|android,googlePlay)$/);
});

test('lists the packs that the store knows, the smallest first, at its prices', async () => {
  nativeModule.listProducts.mockResolvedValue([
    { productId: 'credits_400', displayPrice: '14,99 €' },
    { productId: 'credits_50', displayPrice: '2,99 €' },
  ]);

  expect(await billing.listPacks()).toMatchObject([
    { id: 'small', credits: 50, displayPrice: '2,99 €' },
    { id: 'large', credits: 400, displayPrice: '14,99 €' },
  ]);
});

test('rejects when the store knows no pack', async () => {
  nativeModule.listProducts.mockResolvedValue([]);

  await expect(billing.listPacks()).rejects.toThrow('The store knows none of');
});

test('purchases the product of the pack', async () => {
  await billing.purchase('medium');

  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('credits_150');
});

test('finishes the given transaction', async () => {
  await billing.finishPurchase('2000000123');

  expect(nativeModule.finishPurchase).toHaveBeenCalledWith('2000000123');
});

test('listens to the purchase event until it is unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });

  billing.subscribe(listener)();

  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchase', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
