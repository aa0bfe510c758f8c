export { SessionScreen as default } from '@/features/coaching';
