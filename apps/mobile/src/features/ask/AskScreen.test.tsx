import { shiftDayKey, type AskMessage } from '@sotto/shared';
import { screen } from 'expo-router/testing-library';

import { buildEntry, buildSession, PAID_WALLET } from '@test/builders';
import { TODAY } from '@test/clock';
import { launchApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone, type PhoneContents } from '@test/open-diary';
import { CRISIS_TITLE, OFFLINE_ERROR_TEXT } from '@test/screen-text';
import { setOnline } from '@test/system-events';
import { chooseMenuItem, enterText, pressControl, pressTwice } from '@test/user-actions';

const ASK_ROUTE = 'POST /v1/ask';
const FIELD_LABEL = 'Your question';
const LISBON = buildEntry(shiftDayKey(TODAY, -10), 'Took the tram across Lisbon.');
const ANSWER = `You wrote: ${LISBON.text}`;
const CRISIS_QUESTION = 'Why did I want to kill myself in Lisbon?';

function openAsk(contents: PhoneContents = {}) {
  return launchOnboardedApp({ entries: [LISBON], ...contents }, '/ask');
}

async function submitQuestion(text: string) {
  await enterText(FIELD_LABEL, text);
  await pressControl('Send');
}

function buildThread(exchangeCount: number): AskMessage[] {
  return Array.from({ length: exchangeCount * 2 }, (_, index) => {
    const isQuestion = index % 2 === 0;
    return {
      id: `message-${index}`,
      role: isQuestion ? 'user' : 'coach',
      text: `Message ${index + 1}`,
      citedDayKeys: [],
      entryIds: [],
      questionId: isQuestion ? null : `message-${index - 1}`,
      isCrisis: false,
      createdAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
    };
  });
}

test('acceptance check 8: the answer mentions Lisbon and cites the entry of 10 days ago', async () => {
  const otherEntries = Array.from({ length: 30 }, (_, index) =>
    buildEntry(shiftDayKey(TODAY, -11 - index), 'Worked late and cooked dinner.'),
  );
  await openAsk({ entries: [LISBON, ...otherEntries] });

  await submitQuestion('Where did I travel last month?');

  expect(await screen.findByText(/Lisbon/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open 1 January' })).toBeOnTheScreen();
});

test('a citation opens its day', async () => {
  await openAsk();
  await submitQuestion('Which tram?');

  await pressControl('Open 1 January');

  expect(screen).toHavePathname('/day/2027-01-01');
});

test('shows a wait until the answer arrives', async () => {
  const phone = await openAsk();
  const releaseReplies = phone.relay.holdReplies(ASK_ROUTE);

  await submitQuestion('Which tram?');
  expect(screen.getByRole('progressbar', { name: 'Looking through your days…' })).toBeOnTheScreen();
  releaseReplies();

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

test('a double tap on Send asks once', async () => {
  const phone = await openAsk();
  await enterText(FIELD_LABEL, 'Which tram?');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await pressTwice(sendButton);

  expect(phone.relay.listRequests(ASK_ROUTE)).toHaveLength(1);
});

test('sends a question with emoji, right-to-left text and regex characters unchanged', async () => {
  const question = 'Which tram 🚋 cafe\u0301 שלום (.*) $& [a-?';
  const phone = await openAsk();

  await submitQuestion(question);

  expect(phone.relay.listRequests(ASK_ROUTE)).toMatchObject([{ body: { question } }]);
});

test('refuses a question over 500 characters', async () => {
  await openAsk();

  await enterText(FIELD_LABEL, 'a'.repeat(501));

  expect(screen.getByText('1 character too many')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('shows the cost after the trial', async () => {
  await openAsk({ wallet: PAID_WALLET });

  expect(await screen.findByText('Each answer costs 1 credit.')).toBeOnTheScreen();
});

describe('an empty thread', () => {
  test('suggests only the topics and periods that have entries', async () => {
    await openAsk({
      sessions: [buildSession(LISBON, { topics: ['travel'] })],
      entries: [LISBON, buildEntry('2027-01-06', 'Rain.')],
    });

    const suggestions = await screen.findAllByRole('button', { name: /\?$/ });

    expect(suggestions.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual(
      ['What have I said about travel?', 'What stood out last week?'],
    );
  });

  test('suggests the last month of a diary that has been left alone, and answers it', async () => {
    await openAsk({ entries: [buildEntry('2024-03-09', 'Planted beans.')] });

    await pressControl('What happened in March 2024?');

    expect(await screen.findByText('You wrote: Planted beans.')).toBeOnTheScreen();
  });

  test('leads to the diary when there are no entries', async () => {
    await openAsk({ entries: [] });

    await pressControl('Go to today');

    expect(screen).toHavePathname('/');
  });
});

describe('with no match', () => {
  test('says so without a call', async () => {
    const phone = await openAsk();

    await submitQuestion('Which xylophone?');

    expect(await screen.findByText(/I found nothing/)).toBeOnTheScreen();
    expect(phone.relay.listRequests(ASK_ROUTE)).toEqual([]);
  });

  test('looking across recent days replaces the message with an answer', async () => {
    await openAsk();
    await submitQuestion('Which xylophone?');

    await pressControl('Look across recent days');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.queryByText(/I found nothing/)).toBeNull();
  });
});

test('offline, shows the message and keeps the typed question', async () => {
  const phone = await openAsk();
  await setOnline(phone, false);

  await submitQuestion('Which tram?');

  expect(screen.getByText(OFFLINE_ERROR_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Which tram?');
});

test('keeps the typed question when it cannot be saved', async () => {
  const phone = await openAsk();
  phone.keyValueStorage.isDiskFull = true;

  await submitQuestion('Which tram?');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Which tram?');
});

test('Retry after a lost reply answers without a second charge', async () => {
  const phone = await openAsk({ wallet: PAID_WALLET });
  const restoreRoute = phone.relay.dropReplies(ASK_ROUTE);
  await submitQuestion('Which tram?');
  restoreRoute();

  await pressControl('Retry');

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(phone.relay.wallet.credits).toBe(9);
});

test('a question left unanswered by a kill offers Retry', async () => {
  const phone = await createOnboardedPhone({ entries: [LISBON] });
  const app = await launchApp(phone, '/ask');
  const releaseReplies = phone.relay.holdReplies(ASK_ROUTE);
  await submitQuestion('Which tram?');
  await app.relaunch();
  releaseReplies();

  await pressControl('Ask', 'tab');
  await pressControl('Retry');

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

test('opens the buy prompt when there are no credits', async () => {
  await openAsk({ wallet: { credits: 0, trialDaysLeft: 0 } });

  await submitQuestion('Which tram?');

  expect(await screen.findByText('One more credit needed')).toBeOnTheScreen();
});

test('sends nothing without consent, and leads to the setting', async () => {
  const phone = await openAsk({ preferences: { hasAiConsent: false } });

  await submitQuestion('Which tram?');

  expect(await screen.findByRole('button', { name: 'Open AI settings' })).toBeOnTheScreen();
  expect(phone.relay.listRequests(ASK_ROUTE)).toEqual([]);
});

test('no longer says that AI is off once it has been turned on', async () => {
  await openAsk({ preferences: { hasAiConsent: false } });
  await submitQuestion('Which tram?');
  await pressControl('Open AI settings');

  await pressControl(/^Share with/, 'switch');
  await pressControl('Back');

  expect(await screen.findByText(/^This hasn’t been answered yet/)).toBeOnTheScreen();
});

describe('the crisis notice', () => {
  test.each(['provider_failed', 'insufficient_credits'] as const)(
    'shows for a flagged question after %s',
    async (code) => {
      const phone = await openAsk();
      phone.relay.failRoute(ASK_ROUTE, code);

      await submitQuestion(CRISIS_QUESTION);

      expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen();
    },
  );

  test('shows for a flagged question offline', async () => {
    await setOnline(await openAsk(), false);

    await submitQuestion(CRISIS_QUESTION);

    expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  test('shows when the model flags the answer', async () => {
    const phone = await openAsk();
    const data = {
      answer: 'That sounds heavy.',
      citedDayKeys: [],
      isCrisis: true,
      creditsCharged: 0,
    };
    phone.relay.intercept(ASK_ROUTE, () => ({ status: 200, data }));

    await submitQuestion('Which tram?');

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen();
  });
});

test('an answer can be reported', async () => {
  const phone = await openAsk({ askMessages: buildThread(1) });

  await pressControl('Report');
  await pressControl('It gets things wrong', 'radio');
  await pressControl('Send report');

  expect(phone.relay.listRequests('POST /v1/reports')).toMatchObject([
    { body: { kind: 'answer', reason: 'inaccurate' } },
  ]);
});

test('clearing the thread deletes its messages', async () => {
  const phone = await openAsk({ askMessages: buildThread(2) });

  await chooseMenuItem('Clear conversation');
  await pressControl('Clear');

  expect(await screen.findByText('Your diary remembers')).toBeOnTheScreen();
  expect(phone.keyValueStorage.listRecords('ask:')).toEqual([]);
});

test('shows an answer whose question is damaged', async () => {
  await openAsk({ askMessages: buildThread(1).slice(1) });

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('a thread of 2,000 messages opens at its end and mounts only the visible rows', async () => {
  await openAsk({ askMessages: buildThread(1000) });

  expect(await screen.findByText('Message 2000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(50);
});
