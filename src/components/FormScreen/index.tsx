import {useState, type ReactElement, type ReactNode} from 'react';
import {useForm, useFormState} from 'react-final-form';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {DiscardGuard} from 'components/DiscardGuard';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n/useTranslation';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

export interface Deletion {
  label: string;
  title: string;
  message: string;
  onConfirm(): void;
}

interface Props {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Adds a delete button, with a confirmation, to the header. */
  deletion?: Deletion;
  children: ReactNode;
}

/** The screen of the enclosing react-final-form `Form`. It submits only once. */
export function FormScreen({
  title,
  submitLabel,
  deletion,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useForm();
  const {dirty, invalid, submitFailed} = useFormState({
    subscription: {dirty: true, invalid: true, submitFailed: true},
  });
  const [isDeleting, setIsDeleting] = useState(false);

  function submitOnce(): void {
    const {submitSucceeded, errors} = form.getState();
    if (submitSucceeded) {
      return;
    }
    form.submit();
    // The focus scrolls the field into view.
    const invalidName = form.getRegisteredFields().find(name => errors?.[name]);
    if (invalidName !== undefined) {
      form.focus(invalidName);
    }
  }

  return (
    <Screen
      title={title}
      leading="back"
      trailing={
        deletion && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={deletion.label}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <>
          {submitFailed && invalid && (
            <Text tone="warning" align="center" maxScale={LIMITED_TEXT_SCALE}>
              {t('common.validation.checkFields')}
            </Text>
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={submitOnce}
          />
        </>
      }>
      {children}
      <DiscardGuard hasUnsavedChanges={Boolean(dirty)} />
      {deletion && isDeleting && (
        <ConfirmSheet
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsDeleting(false);
            deletion.onConfirm();
          }}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
