export const diary = {
  search: 'Search',
  pastDays: 'Past days',
  record: 'Record an entry',
  type: 'Type',
  emptyTitle: 'What’s on your mind?',
  emptyMessage: 'Tap the mic and talk.\nOne sentence is enough.',
  offline: 'Offline. You can still record and type.',
  finishYesterday: 'Yesterday is still open. Finish it now?',
  quietDayTitle: 'A quiet day',
  quietDayMessage: 'There are no entries from this day.',
  goBack: 'Go back',
} as const;
