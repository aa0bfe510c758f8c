export { OnThisDayCard } from './on-this-day/OnThisDayCard';
