export { IntroStep as default } from '@/features/onboarding';
