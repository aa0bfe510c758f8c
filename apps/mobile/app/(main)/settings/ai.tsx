export { AiConsentScreen as default } from '@/features/settings';
