import AudioLines from 'lucide-react-native/icons/audio-lines';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, Text } from '@/components';
import { useServices } from '@/services';
import { SPACING } from '@/theme';

const FACTS = [
  { key: 'device', icon: Smartphone },
  { key: 'ai', icon: AudioLines },
  { key: 'care', icon: HeartHandshake },
] as const;

/** What the user agrees to: where the diary lives, who the AI provider is, and what Sotto is not. */
export function WelcomeFacts(): ReactElement {
  const { t } = useTranslation();
  const provider = useServices().config.aiProviderName;

  return (
    <View style={styles.facts}>
      {FACTS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.fact}>
          <IconDisc glyph={icon} />
          <View style={styles.texts}>
            <Text variant="label">{t(`onboarding.facts.${key}.title`, { provider })}</Text>
            <Text variant="caption" color="textMuted">
              {t(`onboarding.facts.${key}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.lg },
  fact: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
