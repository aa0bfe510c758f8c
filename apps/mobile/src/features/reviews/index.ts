export { ReviewScreen } from './ReviewScreen';
export { ReviewsScreen } from './ReviewsScreen';
