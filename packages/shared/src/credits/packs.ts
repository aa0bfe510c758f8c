export type PackId = 'small' | 'medium' | 'large';

export interface CreditPack {
  id: PackId;
  credits: number;
  /** The consumable product's id, which is the same in the App Store and in Google Play. */
  productId: string;
}

export const CREDIT_PACKS: readonly CreditPack[] = [
  { id: 'small', credits: 50, productId: 'credits_50' },
  { id: 'medium', credits: 150, productId: 'credits_150' },
  { id: 'large', credits: 400, productId: 'credits_400' },
];

export function findPackByProductId(productId: string): CreditPack | undefined {
  return CREDIT_PACKS.find((pack) => pack.productId === productId);
}

export function getPack(packId: PackId): CreditPack {
  const pack = CREDIT_PACKS.find(({ id }) => id === packId);
  if (!pack) throw new Error(`packId must name a credit pack, received "${packId}"`);
  return pack;
}
