export { PhraseScreen as default } from '@/features/history';
