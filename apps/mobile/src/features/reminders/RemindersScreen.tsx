import type { ReminderSetting } from '@sotto/shared';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  PressableRow,
  Banner,
  Button,
  Callout,
  GroupTitle,
  NavigationBar,
  PageTitle,
  presentToast,
  RowGroup,
  ScrollScreen,
  SwitchRow,
  Text,
  useAnnouncement,
  useDisclosure,
} from '@/components';
import { useDateFormat } from '@/i18n';
import { usePreferences, useRuntime, useUpdatePreferences } from '@/runtime';
import { useServices } from '@/services';
import { ReminderPreview } from './ReminderPreview';
import { PERMISSION_QUERY_KEY, useIsReminderBlocked } from './use-reminder-permission';
import { WeekdayPicker } from './WeekdayPicker';

function PermissionDeniedNotice(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  useAnnouncement(t('reminders.deniedMessage'));

  return (
    <Callout icon={BellOff} tone="accent" title={t('reminders.deniedTitle')}>
      <Text>{t('reminders.deniedMessage')}</Text>
      <Button label={t('common.openSettings')} onPress={() => void system.openSettings()} />
    </Callout>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useDateFormat();
  const { reminders, TimePicker } = useServices();
  const { queryClient } = useRuntime();
  const { reminder } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const isBlocked = useIsReminderBlocked();
  const timePicker = useDisclosure();

  function saveReminder(changes: Partial<ReminderSetting>): void {
    updatePreferences.mutate({ reminder: { ...reminder, ...changes } });
  }

  // The setting is saved after a refusal too, so that reminders start once permission is granted.
  const enableReminder = useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: (hasPermission) => {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, hasPermission);
      saveReminder({ enabled: true });
    },
    onError: () => presentToast(t('errors.call.unexpected')),
  });

  function disableReminder(): void {
    timePicker.close();
    saveReminder({ enabled: false });
  }

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle title={t('reminders.title')} subtitle={t('reminders.introduction')} />
      {isBlocked && <PermissionDeniedNotice />}
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label={t('reminders.toggle')}
          isOn={reminder.enabled}
          onChange={(isOn) => (isOn ? enableReminder.mutate() : disableReminder())}
        />
        {reminder.enabled && (
          <>
            <PressableRow
              icon={Clock}
              label={t('reminders.time')}
              value={formatClockTime(reminder.time)}
              onPress={timePicker.isOpen ? timePicker.close : timePicker.open}
            />
            {timePicker.isOpen && (
              <TimePicker
                label={t('reminders.time')}
                time={reminder.time}
                onChange={(time) => saveReminder({ time })}
                onClose={timePicker.close}
              />
            )}
          </>
        )}
      </RowGroup>
      {reminder.enabled && (
        <>
          <GroupTitle title={t('reminders.days')} />
          <WeekdayPicker
            weekdays={reminder.weekdays}
            onChange={(weekdays) => saveReminder({ weekdays })}
          />
          {reminder.weekdays.length === 0 && <Banner icon={Info} message={t('reminders.noDays')} />}
        </>
      )}
      <GroupTitle title={t('reminders.preview')} />
      <ReminderPreview />
    </ScrollScreen>
  );
}
