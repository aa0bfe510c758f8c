export { EditSkillScreen as default } from '@/features/profile';
