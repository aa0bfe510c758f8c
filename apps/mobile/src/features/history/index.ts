export { OnThisDayCard } from './on-this-day/OnThisDayCard';
export { CalendarScreen } from './calendar/CalendarScreen';
export { PhraseScreen } from './phrase/PhraseScreen';
export { SearchScreen } from './search/SearchScreen';
