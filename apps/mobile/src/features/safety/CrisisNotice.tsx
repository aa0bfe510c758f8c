import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text, useAnnouncement } from '@/components';
import { SPACING } from '@/theme';
import { CallButton, DirectoryButton } from './HelplineButtons';
import { useCrisisLine } from './use-crisis-line';

export function CrisisNotice(): ReactElement {
  const { t } = useTranslation();
  const line = useCrisisLine();
  useAnnouncement(t('safety.notice.title'));

  return (
    <Card tone="danger" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon glyph={HeartHandshake} color="dangerText" />
        <Text variant="label" color="dangerText" role="heading" style={styles.title}>
          {t('safety.notice.title')}
        </Text>
      </View>
      <Text style={styles.message}>{t('safety.notice.message')}</Text>
      {line ? (
        <CallButton
          phoneNumber={line.phoneNumber}
          label={t('safety.callLine', {
            phoneNumber: line.phoneNumber,
            country: t(`safety.countries.${line.regionCode}`),
          })}
        />
      ) : (
        <DirectoryButton />
      )}
      {line && !line.isAlwaysOpen && (
        <Text variant="caption">
          {t('safety.limitedHours', { emergencyNumber: line.emergencyNumber })}
        </Text>
      )}
      <Button
        label={t(line ? 'safety.notice.otherHelp' : 'safety.notice.chooseCountry')}
        variant="secondary"
        onPress={() => router.navigate('/help')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  message: { marginBottom: SPACING.xs },
});
