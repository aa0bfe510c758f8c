import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';

const VISIBLE_FRACTION = 0.9;

interface CharacterCounterProps {
  length: number;
  maxLength: number;
}

/** Appears near the limit. Fields do not set `maxLength`, which would cut pasted text silently. */
export function CharacterCounter({
  length,
  maxLength,
}: CharacterCounterProps): ReactElement | null {
  const { t } = useTranslation();
  if (length < maxLength * VISIBLE_FRACTION) return null;

  const isOver = length > maxLength;
  return (
    <Text variant="caption" color={isOver ? 'dangerText' : 'textMuted'} aria-live="polite">
      {isOver
        ? t('common.charactersOver', { count: length - maxLength })
        : t('common.charactersLeft', { count: maxLength - length })}
    </Text>
  );
}
