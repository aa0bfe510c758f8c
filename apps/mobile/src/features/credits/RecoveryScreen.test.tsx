import { screen } from 'expo-router/testing-library';

import { INSTALL_ID_KEY } from '@/api/credentials';
import { launchApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { setOnline } from '@test/system-events';
import { enterText, pressControl } from '@test/user-actions';

const OWN_INSTALL_ID = '0f1e2d3c-4b5a-4978-8695-a4b3c2d1e0ff';
const OTHER_INSTALL_ID = 'aabbccdd-1122-4334-9556-778899aabbcc';
const FIELD_LABEL = 'The other phone’s recovery code';
const TRANSFER_ROUTE = 'POST /v1/wallet/transfer';
const SUCCESS_TEXT =
  'Any credits that belonged to that code are now on this phone. You have 42 credits.';

async function createPhone() {
  const phone = await createOnboardedPhone({ wallet: { credits: 2, trialDaysLeft: 0 } });
  phone.secureStorage.values.set(INSTALL_ID_KEY, OWN_INSTALL_ID);
  const otherWallet = { credits: 40, trialEndsAt: new Date(0), token: 'other' };
  phone.relay.walletsByInstallId.set(OTHER_INSTALL_ID, otherWallet);
  return phone;
}

async function openRecovery() {
  const phone = await createPhone();
  await launchApp(phone, '/settings/recovery');
  return phone;
}

async function submitCode(code: string) {
  await pressControl('Enter a code');
  await enterText(FIELD_LABEL, code);
  await pressControl('Move credits');
}

test('copies the code of the wallet that the keychain names', async () => {
  const phone = await openRecovery();

  await pressControl('Copy code');

  expect(phone.system.clipboardText).toBe('0F1E-2D3C-4B5A-4978-8695-A4B3-C2D1-E0FF');
});

test('shows the code on Retry after the secure store threw', async () => {
  const phone = await createPhone();
  phone.secureStorage.isFailing = true;
  await launchApp(phone, '/settings/recovery');
  phone.secureStorage.isFailing = false;

  await pressControl('Retry');

  expect(await screen.findByText('0F1E')).toBeOnTheScreen();
});

test('moves the credits of another phone’s code', async () => {
  await openRecovery();

  await submitCode(' AABB ccdd-1122 4334 9556 7788 99AA BBCC');

  expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
});

test.each([
  ['an incomplete code', 'AABB CCDD', /^A code has 32 characters/],
  ['the phone’s own code', OWN_INSTALL_ID.toUpperCase(), /^That is this phone’s own code/],
  ['a code that is no UUID', 'a'.repeat(32), /^No credits belong to that code/],
])('explains %s without using up a try', async (_description, code, expectedText) => {
  const phone = await openRecovery();

  await submitCode(code);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(phone.relay.listRequests(TRANSFER_ROUTE)).toEqual([]);
});

test('explains a code that the relay does not know', async () => {
  await openRecovery();

  await submitCode(OTHER_INSTALL_ID.replace('aa', 'bb'));

  expect(await screen.findByText(/^No credits belong to that code/)).toBeOnTheScreen();
});

test('explains the rate limit', async () => {
  const phone = await openRecovery();
  phone.relay.failRoute(TRANSFER_ROUTE, 'rate_limited');

  await submitCode(OTHER_INSTALL_ID);

  expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen();
});

test('explains that a transfer needs a connection', async () => {
  const phone = await openRecovery();
  await setOnline(phone, false);

  await submitCode(OTHER_INSTALL_ID);

  expect(await screen.findByText(/^You’re offline/)).toBeOnTheScreen();
});

test('reports success on the retry of a transfer whose reply was lost', async () => {
  const phone = await openRecovery();
  const restoreRoute = phone.relay.dropReplies(TRANSFER_ROUTE);
  await submitCode(OTHER_INSTALL_ID);
  expect(await screen.findByText(/^Sotto couldn’t confirm the move/)).toBeOnTheScreen();
  restoreRoute();

  await pressControl('Move credits');

  expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
});

test('keeps a half-typed code when the sheet is closed', async () => {
  await openRecovery();
  await pressControl('Enter a code');
  await enterText(FIELD_LABEL, 'AABB CC');
  await pressControl('Close');

  await pressControl('Enter a code');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('AABB CC');
});
