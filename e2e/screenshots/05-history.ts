import { t, test, TRIAL_WALLET } from './support/test';

test.beforeEach(({ app }) => app.launch({ diary: 'sample', wallet: TRIAL_WALLET }));

test('days, phrase, calendar and search', async ({ app, capture, dateFormat }) => {
  const { formatDay } = dateFormat;
  await app.tap(formatDay('2026-10-14', 'weekdayDayMonth'));
  await capture('day', app.getControl(t('coaching.title')));
  await app.tap(t('coaching.title'));
  await capture('day-session', t('safety.aiLabel'));
  await app.tap(t('coaching.phrase', { phrase: 'Walked by the river', count: 3 }));
  await capture('phrase', t('history.phrase.overline'));
  await app.goBack();
  await app.goBack();
  await app.goBack();
  await app.tap(formatDay('2026-10-13', 'weekdayDayMonth'));
  await capture('day-unfinished', 'Toast in bed.');
  await app.goBack();

  await app.tap(t('diary.pastDays'));
  await capture('calendar', app.getControl(t('history.calendar.previousMonth')));
  await app.tap(t('history.calendar.previousMonth'));
  await app.tap(formatDay('2026-09-01', 'monthYear'));
  await capture('calendar-month-picker', t('history.calendar.currentMonth'));
  await app.tap(formatDay('2026-02-01', 'monthYear'), 'radio');
  await capture('calendar-empty-month', t('history.calendar.emptyTitle'));
  await app.tap(formatDay('2026-02-10', 'weekdayDayMonth'));
  await capture('day-empty', t('diary.quietDayTitle'));
  await app.goBack();
  await app.goBack();

  await app.tap(t('diary.search'));
  await capture('search', t('history.search.initialTitle'));
  const searchField = app.getControl(t('history.search.label'), 'textbox');
  await searchField.fill('river');
  await capture('search-results', app.getText(/^river$/), { isTopOnly: true });
  await searchField.fill('zeppelin');
  await capture('search-no-results', t('history.search.noResultsTitle'));
});
