import type { Wallet } from '@sotto/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text, TextField, useAnnouncement } from '@/components';
import { useRuntime } from '@/runtime';
import { parseRecoveryCode } from './recovery-code';
import { describeTransferError, transferCredits } from './transfer-credits';

const MAX_INPUT_LENGTH = 200;

interface TransferForm {
  code: string;
}

interface CodeFieldProps {
  control: Control<TransferForm>;
  onSubmit: () => void;
}

function CodeField({ control, onSubmit }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'code' });
  const errorMessage = fieldState.error?.message ?? null;
  useAnnouncement(errorMessage);

  return (
    <>
      <Text color="textMuted" aria-hidden>
        {t('credits.recovery.fieldLabel')}
      </Text>
      <TextField
        label={t('credits.recovery.fieldLabel')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={onSubmit}
        // The whole code is wider than a phone, and must be visible to be checked.
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {errorMessage && (
        <Text variant="caption" color="dangerText">
          {errorMessage}
        </Text>
      )}
    </>
  );
}

interface TransferSheetProps {
  isOpen: boolean;
  onClose: () => void;
  ownInstallId: string;
  onTransferred: (wallet: Wallet) => void;
}

export function TransferSheet(props: TransferSheetProps): ReactElement {
  const { isOpen, onClose, ownInstallId, onTransferred } = props;
  const { t } = useTranslation();
  const runtime = useRuntime();
  // The form outlives the sheet's content, so a stray swipe does not discard a half-typed code.
  const { control, handleSubmit, reset, setError } = useForm({ defaultValues: { code: '' } });

  function setCodeError(message: string): void {
    setError('code', { message });
  }

  const transfer = useMutation({
    mutationFn: (installId: string) => transferCredits(runtime, installId),
    onSuccess(wallet) {
      onClose();
      reset();
      onTransferred(wallet);
    },
    onError: (error) => setCodeError(describeTransferError(error)),
  });

  const submitCode = handleSubmit(({ code }) => {
    const installId = parseRecoveryCode(code);
    if (!installId) setCodeError(t('credits.recovery.errors.malformed'));
    else if (installId === ownInstallId) setCodeError(t('credits.recovery.errors.ownCode'));
    else transfer.mutate(installId);
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} isLocked={transfer.isPending}>
      <Text variant="headline" role="heading">
        {t('credits.recovery.sheetTitle')}
      </Text>
      <CodeField control={control} onSubmit={() => void submitCode()} />
      <Button
        label={t('credits.recovery.submit')}
        isBusy={transfer.isPending}
        onPress={() => void submitCode()}
      />
    </Sheet>
  );
}
