export { GoalsStep as default } from '@/features/onboarding';
