export { OnThisDayCard } from './on-this-day/OnThisDayCard';
export { CalendarScreen } from './calendar/CalendarScreen';
export { PhraseScreen } from './phrase/PhraseScreen';
export { SearchScreen } from './search/SearchScreen';
export { DayList } from './day/DayList';
export { DayScreen } from './day/DayScreen';
export { EntryScreen } from './day/EntryScreen';
