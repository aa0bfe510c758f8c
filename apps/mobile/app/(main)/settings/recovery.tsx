export { RecoveryScreen as default } from '@/features/credits';
