export { SkillStep as default } from '@/features/onboarding';
