import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc, Text, Touchable } from '@/components';
import { useServices } from '@/services';
import { SIZES, SPACING } from '@/theme';

const FACTS = [
  { key: 'device', icon: Smartphone, href: '/privacy' },
  { key: 'ai', icon: AudioLines, href: '/privacy' },
  { key: 'care', icon: HeartHandshake, href: '/help' },
] as const;

/** What the user agrees to: where the diary lives, who the AI provider is, and what Sotto is not. */
export function WelcomeFacts(): ReactElement {
  const { t } = useTranslation();
  const provider = useServices().config.aiProviderName;

  return (
    <View style={styles.facts}>
      {FACTS.map(({ key, icon, href }) => {
        const title = t(`onboarding.facts.${key}.title`, { provider });
        const message = t(`onboarding.facts.${key}.message`);
        return (
          <Touchable
            key={key}
            role="link"
            label={`${title}. ${message}`}
            onPress={() => router.navigate(href)}
            style={styles.fact}
          >
            <IconDisc glyph={icon} />
            <View style={styles.texts}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" color="textMuted">
                {message}
              </Text>
            </View>
            <Icon glyph={ChevronRight} size={16} color="textMuted" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.md },
  fact: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
