import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildEntry } from '@test/builders';
import { TODAY } from '@test/clock';
import type { FakePhone } from '@test/fake-phone';
import { advanceTime, launchApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { setAppState, setOnline } from '@test/system-events';
import { pressControl } from '@test/user-actions';

const ENDED_TRIAL = { wallet: { credits: 2, trialDaysLeft: 0 } };
const PURCHASE_ROUTE = 'POST /v1/purchases';

async function openBuyCredits(preparePhone?: (phone: FakePhone) => unknown) {
  const phone = await createOnboardedPhone(ENDED_TRIAL);
  preparePhone?.(phone);
  await launchApp(phone, '/settings');
  await pressControl('Buy credits');
  return phone;
}

async function buySmallPack() {
  await pressControl('50 credits, $2.99', 'radio');
  await pressControl('Buy 50 credits · $2.99');
}

async function deliverPurchase(phone: FakePhone, purchase = phone.billing.recordPayment('small')) {
  act(() => phone.billing.deliverPurchase(purchase));
  await advanceTime(100);
}

describe('Buy credits', () => {
  test('acceptance check 7: the small pack adds 50 credits, and its repeat adds none', async () => {
    const phone = await openBuyCredits();

    await buySmallPack();
    expect(await screen.findByText('52 credits')).toBeOnTheScreen();

    await deliverPurchase(phone, phone.billing.payments[0]);
    expect(phone.relay.listRequests(PURCHASE_ROUTE)).toHaveLength(2);
    expect(screen.getByText('52 credits')).toBeOnTheScreen();
  });

  test('shows the balance, the store’s prices and the costs', async () => {
    await openBuyCredits();

    expect(screen.getByLabelText('2 credits')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '150 credits, $6.99' })).toBeChecked();
    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.getByLabelText('A coaching session, 3 credits')).toBeOnTheScreen();
  });

  test('offers no purchase while the packs load', async () => {
    await openBuyCredits(({ billing }) =>
      jest.spyOn(billing, 'listPacks').mockReturnValue(new Promise(() => undefined)),
    );

    expect(screen.getAllByRole('progressbar')).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Buy credits' })).toBeDisabled();
  });

  test('lists the packs on Try again after the store was unavailable', async () => {
    const phone = await openBuyCredits(({ billing }) => (billing.isAvailable = false));
    expect(await screen.findByText('The store isn’t answering')).toBeOnTheScreen();
    phone.billing.isAvailable = true;

    await pressControl('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  test('offers no purchase offline', async () => {
    const phone = await openBuyCredits();

    await setOnline(phone, false);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy credits' })).toBeDisabled();
  });

  test('offers no second purchase while one is in progress', async () => {
    await openBuyCredits(({ relay }) => relay.holdReplies(PURCHASE_ROUTE));

    await buySmallPack();

    expect(screen.getByRole('button', { name: 'Completing your purchase…' })).toBeDisabled();
  });

  test('returns to the previous screen after a purchase', async () => {
    await openBuyCredits();

    await buySmallPack();

    expect(await screen.findByText('Thank you. You now have 52 credits.')).toBeOnTheScreen();
    expect(screen).toHavePathname('/settings');
  });

  test('stays on the screen that the user moved to during a purchase', async () => {
    const phone = await openBuyCredits();
    const releaseReplies = phone.relay.holdReplies(PURCHASE_ROUTE);
    await buySmallPack();
    act(() => router.push('/help'));

    releaseReplies();
    await advanceTime(100);

    expect(screen).toHavePathname('/help');
  });

  test.each([
    ['cancelled', /^The purchase was cancelled/],
    ['failed', /^The store couldn’t complete the purchase/],
    ['pending', /^This purchase is waiting for approval/],
  ] as const)('explains a %s purchase', async (outcome, expectedText) => {
    await openBuyCredits(({ billing }) => (billing.nextOutcome = outcome));

    await buySmallPack();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('explains that no purchase starts while the relay is unreachable', async () => {
    const phone = await openBuyCredits();
    phone.relay.failRoute('GET /v1/wallet', 'service_unavailable');

    await buySmallPack();

    expect(await screen.findByText(/the purchase wasn’t started/)).toBeOnTheScreen();
  });

  test('returns with the credits when a pending purchase is approved', async () => {
    const phone = await openBuyCredits(({ billing }) => (billing.nextOutcome = 'pending'));
    await buySmallPack();

    await deliverPurchase(phone);

    expect(await screen.findByText('52 credits')).toBeOnTheScreen();
    expect(screen).toHavePathname('/settings');
  });

  test('offers Check again instead of Buy while a payment awaits its credits', async () => {
    const phone = await openBuyCredits();
    const restoreRoute = phone.relay.failRoute(PURCHASE_ROUTE, 'internal_error');
    await buySmallPack();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
    restoreRoute();

    await pressControl('Check again');

    expect(await screen.findByText('52 credits')).toBeOnTheScreen();
  });

  test('explains a receipt that the relay rejected at launch', async () => {
    await openBuyCredits(({ billing, relay }) => {
      billing.recordPayment('small');
      relay.failRoute(PURCHASE_ROUTE, 'receipt_invalid');
    });

    expect(await screen.findByText(/^A purchase couldn’t be confirmed/)).toBeOnTheScreen();
  });
});

describe('a refused paid call', () => {
  async function finishDay(preferences = {}) {
    const entries = [buildEntry(TODAY, 'Walked by the river.')];
    await launchOnboardedApp({ ...ENDED_TRIAL, entries, preferences });
    await pressControl(/^Finish & Coach/);
  }

  test('opens the buy prompt with the cost and the balance', async () => {
    await finishDay();

    expect(await screen.findByText('One more credit needed')).toBeOnTheScreen();
    expect(screen.getByText(/^A session costs 3 credits and you have 2\./)).toBeOnTheScreen();
  });

  test('leads back to the diary after a purchase', async () => {
    await finishDay();

    await pressControl('Buy credits');
    await buySmallPack();

    expect(await screen.findByText('Walked by the river.')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  test('offers crisis help in the buy prompt', async () => {
    await finishDay();

    await pressControl('Need help right now?', 'link');

    expect(screen).toHavePathname('/help');
  });

  test('leads to the AI settings when consent is missing', async () => {
    await finishDay({ hasAiConsent: false });

    await pressControl('Open AI settings');

    expect(screen).toHavePathname('/settings/ai');
  });
});

describe('an unfinished purchase', () => {
  test('is credited at launch', async () => {
    const phone = await createOnboardedPhone(ENDED_TRIAL);
    phone.billing.recordPayment('small');

    await launchApp(phone, '/settings');

    expect(await screen.findByText('52 credits')).toBeOnTheScreen();
  });

  test('is credited on reconnect', async () => {
    const phone = await launchOnboardedApp(ENDED_TRIAL, '/settings');
    await setOnline(phone, false);
    await deliverPurchase(phone);

    await setOnline(phone, true);

    expect(await screen.findByText('52 credits')).toBeOnTheScreen();
  });

  test('is credited on foreground, without an event from the store', async () => {
    const phone = await launchOnboardedApp(ENDED_TRIAL, '/settings');
    phone.billing.recordPayment('small');

    await setAppState('active');

    expect(await screen.findByText('52 credits')).toBeOnTheScreen();
  });

  test('is submitted again on a timer after the relay failed', async () => {
    const phone = await launchOnboardedApp(ENDED_TRIAL, '/settings');
    const restoreRoute = phone.relay.failRoute(PURCHASE_ROUTE, 'internal_error');
    await deliverPurchase(phone);
    restoreRoute();

    await advanceTime(30_000);

    expect(await screen.findByText('52 credits')).toBeOnTheScreen();
  });

  test('stays in the balance when an older wallet reply arrives after it', async () => {
    const phone = await launchOnboardedApp(ENDED_TRIAL, '/settings');
    const releaseReplies = phone.relay.holdReplies('GET /v1/wallet');
    await setAppState('active');
    await deliverPurchase(phone);

    releaseReplies();
    await advanceTime(100);

    expect(screen.getByText('52 credits')).toBeOnTheScreen();
  });
});
