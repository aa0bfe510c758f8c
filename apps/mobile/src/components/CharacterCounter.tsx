import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';
import { announceMessage } from './use-announcement';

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
  const isOver = length > maxLength;
  const message = isOver
    ? t('common.charactersOver', { count: length - maxLength })
    : t('common.charactersLeft', { count: maxLength - length });

  // Said once, as the limit is passed. React Native's `Text` ignores `aria-live`.
  const announceCount = useEffectEvent(() => announceMessage(message));
  useEffect(() => {
    if (isOver) announceCount();
  }, [isOver]);

  if (length < maxLength * VISIBLE_FRACTION) return null;
  return (
    <Text variant="caption" color={isOver ? 'dangerText' : 'textMuted'}>
      {message}
    </Text>
  );
}
