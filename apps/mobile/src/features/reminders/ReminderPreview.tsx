import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Logo, Text } from '@/components';
import { COLORS, RADII, SIZES, SPACING } from '@/theme';

/** The notification as the lock screen shows it. */
export function ReminderPreview(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="muted" style={styles.card}>
      <View style={styles.appIcon}>
        <Logo width={SIZES.touchTarget - SPACING.sm} />
      </View>
      <View style={styles.text}>
        <Text variant="label">{t('reminders.notification.title')}</Text>
        <Text variant="caption" color="textMuted">
          {t('reminders.notification.body')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  appIcon: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: COLORS.dark.background,
  },
  text: { flex: 1, gap: 2 },
});
