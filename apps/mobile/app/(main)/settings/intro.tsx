export { EditIntroScreen as default } from '@/features/recording';
