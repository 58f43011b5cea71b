import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n/useTranslation';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          <Button label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onDismiss}
          />
        </>
      }>
      <Text variant="label" weight="regular" tone="secondary">
        {message}
      </Text>
    </Sheet>
  );
}
