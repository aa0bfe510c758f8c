export { EditGoalsScreen as default } from '@/features/profile';
