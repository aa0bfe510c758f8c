import { LANGUAGE_NAMES } from '../../apps/mobile/src/i18n/i18n';
import { expect, i18n, t, test, TRIAL_WALLET } from './support/test';

test('welcome, skill, goals and intro', async ({ app, capture, device, relay }) => {
  await app.launch({ diary: 'none', wallet: TRIAL_WALLET });
  await capture('welcome', t('onboarding.title'));
  const language = LANGUAGE_NAMES[i18n.language];
  await app.tap(t('onboarding.changeLanguage', { language }));
  await capture('welcome-language', app.getControl(language, 'radio'));
  await app.tap(language, 'radio');

  await app.tap(t('onboarding.agree'));
  await capture('skill', t('profile.skillTitle'));
  await app.tap(t('profile.skills.selfCompassion.name'), 'radio');
  await capture('skill-selected', t('profile.skillTitle'), { isTopOnly: true });

  await app.tap(t('common.continue'));
  await capture('goals', t('profile.goalsTitle'));
  const ownGoalField = app.getControl(t('profile.ownGoal'), 'textbox');
  await ownGoalField.fill('Pause before I say yes. '.repeat(4));
  await capture('goals-too-long', t('common.charactersOver', { count: 15 }), { isTopOnly: true });
  await ownGoalField.fill('Pause before I say yes');
  await app.tap(t('profile.addGoal'));
  for (const goal of ['stress', 'sleep', 'selfKindness'] as const) {
    await app.tap(t(`profile.suggestedGoals.${goal}`), 'checkbox');
  }
  await capture('goals-limit', t('profile.goalsLimit'), { isTopOnly: true });
  await app.expireToast();

  await app.tap(t('common.continue'));
  await capture('intro', t('recording.intro.title'));
  await device.setOffline(true);
  await app.record(t('recording.intro.record'));
  await capture('intro-offline', t('entries.waiting.offline'));
  const releaseCalls = await relay.holdCalls('/v1/transcribe');
  await device.setOffline(false);
  await capture('intro-transcribing', t('entries.transcribing'));
  releaseCalls();
  await expect(app.getText(t('entries.transcribing'))).toBeHidden();
  await capture('intro-recorded', t('recording.intro.yourIntro'));
});

test('tabs of an empty diary', async ({ app, capture }) => {
  await app.launch({ diary: 'empty', wallet: TRIAL_WALLET });
  await capture('first-diary', t('diary.emptyTitle'));
  await app.tap(t('diary.search'));
  await capture('first-search', t('history.search.emptyDiaryTitle'));
  await app.goBack();
  await app.tap(t('diary.pastDays'));
  await capture('first-calendar', t('history.calendar.emptyCurrentTitle'));
  await app.goBack();
  await app.openTab('ask');
  await capture('first-ask', t('ask.noEntriesTitle'));
  await app.openTab('reviews');
  await capture('first-reviews', t('reviews.emptyTitle'));
});
