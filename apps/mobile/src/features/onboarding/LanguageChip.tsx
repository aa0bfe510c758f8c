import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Sheet, Text, useDisclosure } from '@/components';
import { LanguageList } from '@/features/profile';
import { LANGUAGE_NAMES } from '@/i18n';
import { useProfile } from '@/runtime';

export function LanguageChip(): ReactElement {
  const { t } = useTranslation();
  const language = LANGUAGE_NAMES[useProfile().lang];
  const sheet = useDisclosure();

  return (
    <View style={styles.container}>
      <Chip
        label={language}
        spokenLabel={t('onboarding.changeLanguage', { language })}
        icon={Languages}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close}>
        <Text variant="headline" role="heading">
          {t('profile.language')}
        </Text>
        <LanguageList onSelect={sheet.close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
});
