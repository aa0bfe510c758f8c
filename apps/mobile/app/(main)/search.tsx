export { SearchScreen as default } from '@/features/history';
