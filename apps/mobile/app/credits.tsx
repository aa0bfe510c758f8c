export { BuyCreditsScreen as default } from '@/features/credits';
