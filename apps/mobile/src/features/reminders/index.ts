export { RemindersScreen } from './RemindersScreen';
export { useReminderDelivery } from './use-reminder-delivery';
export { useReminderSummary } from './use-reminder-summary';
