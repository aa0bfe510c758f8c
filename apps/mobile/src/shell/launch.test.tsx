import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import * as noteForm from '@/features/entries/NoteForm';
import { TODAY } from '@test/clock';
import { createFakePhone } from '@test/fake-phone';
import { advanceTime, launchApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { openPath, pressControl } from '@test/user-actions';

const BACK_TO_DIARY = 'Back to the diary';

test('shows an error instead of an empty diary when the store cannot be read', async () => {
  const phone = await createOnboardedPhone();
  phone.keyValueStorage.isReadFailing = true;

  await launchApp(phone);

  expect(screen.getByText('This couldn’t be opened')).toBeOnTheScreen();
});

test('opens the diary when Retry is pressed after a failed read', async () => {
  const phone = await createOnboardedPhone();
  phone.keyValueStorage.isReadFailing = true;
  await launchApp(phone);
  phone.keyValueStorage.isReadFailing = false;

  await pressControl('Retry');

  expect(await screen.findByRole('tab', { name: 'Diary' })).toBeSelected();
});

test('offers another try when the content of a sheet fails to render', async () => {
  await launchOnboardedApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderNoteForm = jest.spyOn(noteForm, 'NoteForm').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await pressControl('Type');
  renderNoteForm.mockRestore();
  consoleError.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Diary' })).toBeSelected();
});

describe('the way back to the diary', () => {
  test.each([`/entry/${TODAY}/deleted`, '/unknown'])(
    'leaves %s, the screen beneath it and the Settings tab',
    async (path) => {
      await launchOnboardedApp({}, '/settings');
      await openPath('/settings/ai');
      act(() => router.push(path));

      await pressControl(BACK_TO_DIARY);

      expect(screen.getByRole('tab', { name: 'Diary' })).toBeSelected();
      expect(router.canDismiss()).toBe(false);
    },
  );

  test('replaces an unknown link that launched the app', async () => {
    await launchOnboardedApp({}, '/unknown');

    await pressControl(BACK_TO_DIARY);

    expect(screen.getByRole('tab', { name: 'Diary' })).toBeSelected();
    expect(router.canDismiss()).toBe(false);
  });

  test.each([
    ['/unknown', BACK_TO_DIARY],
    ['/help', 'Back'],
  ])('leads from a link to %s to onboarding while that is unfinished', async (path, label) => {
    await launchApp(createFakePhone(), path);

    await pressControl(label);
    await advanceTime(100);

    expect(screen).toHavePathname('/onboarding');
  });
});
