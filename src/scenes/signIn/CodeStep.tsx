import {useEffect, useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Stack} from 'components/Stack';
import {addEmailBreakPoint} from 'i18n/addBreakPoints';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';
import {CodeField} from './CodeField';
import {StepScreen} from './StepScreen';
import type {SentCode, SignInViewModel} from './useSignInViewModel';

/** Reads the clock on each tick, because timers pause while the player is in the mail app. */
function useSecondsUntil(time: number): number {
  const {clock} = useServices();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const updateSeconds = (): void =>
      setSeconds(
        Math.max(0, Math.ceil((time - clock.getNow().getTime()) / 1000)),
      );
    updateSeconds();
    const timer = setInterval(updateSeconds, 250);
    return () => clearInterval(timer);
  }, [clock, time]);
  return seconds;
}

interface Props {
  model: SignInViewModel;
  sentCode: SentCode;
}

export function CodeStep({model, sentCode}: Props): ReactElement {
  const {t} = useTranslation();
  const seconds = useSecondsUntil(sentCode.resendTime);
  const isBusy = model.activeTask !== null;
  return (
    <StepScreen
      icon="email-outline"
      title={t('account.code.title')}
      message={t('account.code.message', {
        email: addEmailBreakPoint(sentCode.email),
      })}
      footer={
        <Button
          label={t('account.code.verify')}
          isBusy={model.activeTask === 'verify'}
          onPress={model.verifyCode}
        />
      }>
      <CodeField
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        error={model.error}
        code={model.code}
        onChangeText={model.changeCode}
      />
      <Stack gap="xxs">
        <Button
          variant="secondary"
          label={
            seconds > 0
              ? t('account.code.resendIn', {seconds})
              : t('account.code.resend')
          }
          isDisabled={seconds > 0 || isBusy}
          isBusy={model.activeTask === 'send'}
          onPress={model.sendCode}
        />
        <Button
          variant="text"
          label={t('account.code.changeEmail')}
          isDisabled={isBusy}
          onPress={model.returnToEmail}
        />
      </Stack>
    </StepScreen>
  );
}
