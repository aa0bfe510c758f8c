import { screen } from 'expo-router/testing-library';

import { createOnboardedPhone, launchApp } from '@test/launch-app';
import { pressControl } from '@test/user-actions';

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
