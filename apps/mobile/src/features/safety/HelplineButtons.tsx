import { HELPLINE_DIRECTORY_URL } from '@sotto/shared';
import { useMutation } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text, useAnnouncement, type ButtonProps } from '@/components';
import { useServices } from '@/services';

interface UrlButtonProps extends Omit<ButtonProps, 'onPress'> {
  url: string;
  /** Stays on screen when the device cannot open `url`, as a tablet cannot dial. */
  failureMessage: string;
}

function UrlButton({ url, failureMessage, ...buttonProps }: UrlButtonProps): ReactElement {
  const { system } = useServices();
  const { mutate: openUrl, isError } = useMutation({ mutationFn: () => system.openUrl(url) });
  useAnnouncement(isError ? failureMessage : null);

  return (
    <>
      <Button {...buttonProps} onPress={() => openUrl()} />
      {isError && <Text selectable>{failureMessage}</Text>}
    </>
  );
}

interface CallButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  phoneNumber: string;
}

export function CallButton({ phoneNumber, ...buttonProps }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <UrlButton
      {...buttonProps}
      icon={Phone}
      url={`tel:${phoneNumber.replace(/\D/g, '')}`}
      failureMessage={t('safety.callFailed', { phoneNumber })}
    />
  );
}

export function DirectoryButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  return (
    <UrlButton
      label={t('safety.openDirectory')}
      variant={variant}
      icon={Globe}
      url={HELPLINE_DIRECTORY_URL}
      failureMessage={t('safety.directoryFailed', { address: HELPLINE_DIRECTORY_URL })}
    />
  );
}
