import { screen } from 'expo-router/testing-library';

import { buildReview } from '@test/builders';
import { createFakePhone } from '@test/fake-phone';
import { launchApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { setOnline } from '@test/system-events';
import { chooseMenuItem, pressControl } from '@test/user-actions';

/** Opens a review that is flagged, which shows the notice and can be reported. */
async function openFlaggedReview(regionCode = 'US') {
  const review = buildReview({
    kind: 'week',
    periodStart: '2027-01-04',
    periodEnd: '2027-01-10',
    isCrisis: true,
  });
  const phone = await createOnboardedPhone({ reviews: [review] });
  phone.system.locale.regionCode = regionCode;
  await launchApp(phone, '/review/week/2027-01-10');
  return phone;
}

describe('the crisis notice', () => {
  test('dials the line of the device’s region, whatever the language', async () => {
    const phone = await openFlaggedReview('DE');

    await pressControl('Call 0800 111 0 111 · Germany');

    expect(phone.system.openedUrls).toEqual(['tel:08001110111']);
  });

  test('offers the directory in a region with no known line', async () => {
    const phone = await openFlaggedReview('KE');

    await pressControl('Find a helpline near you');

    expect(phone.system.openedUrls).toEqual(['https://findahelpline.com']);
  });

  test('gives the emergency number beside a line that is not always open', async () => {
    await openFlaggedReview('IT');

    expect(screen.getByText(/If nobody answers, call 112/)).toBeOnTheScreen();
  });

  test('shows the number on a device that cannot dial', async () => {
    const phone = await openFlaggedReview();
    jest.spyOn(phone.system, 'openUrl').mockRejectedValue(new Error('Unable to open URL'));

    await pressControl('Call 988 · United States');

    expect(screen.getByText(/dial 988 from any phone/)).toBeOnTheScreen();
  });

  test('follows the country that is chosen on the help screen', async () => {
    await openFlaggedReview();
    await pressControl('Another country or helpline');
    await pressControl('Country, United States');

    await pressControl('France', 'radio');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Call 3114 · France' })).toBeOnTheScreen();
  });
});

describe('the help screen', () => {
  test('dials the emergency number before onboarding and offline', async () => {
    const phone = createFakePhone();
    phone.network.setOnline(false);
    await launchApp(phone, '/help');

    await pressControl('Call 999');

    expect(phone.system.openedUrls).toEqual(['tel:999']);
  });

  test('drops the home numbers for someone in an unlisted country', async () => {
    await launchApp(createFakePhone(), '/help');
    await pressControl('Country, United Kingdom');

    await pressControl('Somewhere else', 'radio');

    expect(screen.getByText(/call your local emergency services/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).not.toBeOnTheScreen();
  });
});

describe('a report', () => {
  async function selectReportReason() {
    const phone = await openFlaggedReview();
    await chooseMenuItem('Report');
    await pressControl('It could cause harm', 'radio');
    return phone;
  }

  test('sends the kind and the reason, and nothing else', async () => {
    const phone = await selectReportReason();

    await pressControl('Send report');

    const bodies = phone.relay.listRequests('POST /v1/reports').map(({ body }) => body);
    expect(bodies).toEqual([{ kind: 'review', reason: 'harmful' }]);
  });

  test('cannot be sent offline, and says why', async () => {
    const phone = await selectReportReason();

    await setOnline(phone, false);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('keeps its reason when sending fails', async () => {
    const phone = await selectReportReason();
    phone.relay.failRoute('POST /v1/reports', 'internal_error');

    await pressControl('Send report');

    expect(screen.getByText(/The report couldn’t be sent/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'It could cause harm' })).toBeChecked();
  });
});
