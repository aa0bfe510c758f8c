import type { Session } from '@sotto/shared';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ConfirmationSheet, MenuButton, useDisclosure, useNavigateBack } from '@/components';
import { SKILL_ICONS } from '@/features/profile';
import { ReportSheet } from '@/features/safety';
import { useRecordMutation } from '@/runtime';
import { deleteSession } from '@/storage/sessions';

/** The skill that shaped the session, and its menu. */
export function SessionActions({ session }: { session: Session }): ReactElement {
  const navigateBack = useNavigateBack();
  const { t } = useTranslation();
  const report = useDisclosure();
  const deletion = useDisclosure();
  const deleteMutation = useRecordMutation(async (store) => {
    await deleteSession(store, session.dayKey);
    navigateBack();
  });

  return (
    <>
      <View style={{ flexShrink: 1 }}>
        <Chip label={t(`profile.skills.${session.skill}.name`)} icon={SKILL_ICONS[session.skill]} />
      </View>
      <MenuButton
        items={[
          { label: t('safety.report.action'), icon: Flag, onPress: report.open },
          {
            label: t('coaching.deleteAction'),
            icon: Trash,
            onPress: deletion.open,
            isDestructive: true,
          },
        ]}
      />
      <ReportSheet kind="session" isOpen={report.isOpen} onClose={report.close} />
      <ConfirmationSheet
        isOpen={deletion.isOpen}
        onClose={deletion.close}
        icon={Trash}
        title={t('coaching.deleteTitle')}
        message={t('coaching.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deleteMutation.mutate()}
      />
    </>
  );
}
