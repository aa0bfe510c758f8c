import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';

export function AiLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted" isCentered>
      {t('safety.aiLabel')}
    </Text>
  );
}
