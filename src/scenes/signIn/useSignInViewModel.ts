import {useEffect, useRef, useState} from 'react';
import {showToast} from 'components/Toast';
import {selectAccount, type LocalRecordPolicy} from 'data/account/slice';
import {useAppSelector} from 'data/hooks';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useExclusiveTask} from 'scenes/account/useExclusiveTask';
import {ApiError} from 'services/api/ApiError';
import type {VerifyResponse} from 'services/api/types';
import {useServices} from 'services/ServicesContext';
import {useSyncClient} from 'services/sync/SyncContext';
import {CODE_LENGTH, parseCode, parseEmail} from './input';

export interface SentCode {
  email: string;
  /** The clock time in milliseconds from which the server sends another. */
  resendTime: number;
}

type Step =
  | {name: 'email'}
  | ({name: 'code'} & SentCode)
  | {name: 'policy'; email: string};

export interface SignInViewModel {
  step: Step;
  emailText: string;
  code: string;
  error: string | undefined;
  activeTask: 'send' | 'verify' | null;
  changeEmailText(text: string): void;
  changeCode(text: string): void;
  sendCode(): void;
  verifyCode(): void;
  returnToEmail(): void;
  applyPolicy(policy: LocalRecordPolicy): void;
}

export function useSignInViewModel(): SignInViewModel {
  const {t} = useTranslation();
  const {language} = useFormatter();
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const client = useSyncClient();
  const {user, session} = useAppSelector(selectAccount);
  const [step, setStep] = useState<Step>({name: 'email'});
  const [emailText, setEmailText] = useState(
    session === 'expired' && user !== null ? user.email : '',
  );
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const {activeTask, runTask} = useExclusiveTask<'send' | 'verify'>(setError);
  /** A verified sign-in that waits for the player's choice of policy. */
  const unusedGrantRef = useRef<VerifyResponse | null>(null);

  useEffect(
    () => () => {
      if (unusedGrantRef.current !== null) {
        client.revokeGrant(unusedGrantRef.current);
      }
    },
    [client],
  );

  /** Resolves to the seconds until the next code can be sent. */
  async function requestCode(email: string): Promise<number> {
    try {
      return (await client.requestCode({email, language})).resendAfterSeconds;
    } catch (failure) {
      // The code that was sent a moment ago is still valid.
      if (
        failure instanceof ApiError &&
        failure.details.code === 'resend_too_soon'
      ) {
        return failure.details.retryAfterSeconds ?? 0;
      }
      throw failure;
    }
  }

  function sendCode(): void {
    const email = parseEmail(emailText);
    if (email === null) {
      setError(t('account.errors.email'));
      return;
    }
    runTask('send', async () => {
      setError(undefined);
      const resendDelayMs = 1000 * (await requestCode(email));
      const resendTime = clock.getNow().getTime() + resendDelayMs;
      if (step.name === 'code') {
        showToast('success', t('account.code.resent'));
      }
      setCode('');
      setStep({name: 'code', email, resendTime});
    });
  }

  async function finishSignIn(
    grant: VerifyResponse,
    policy: LocalRecordPolicy,
  ): Promise<void> {
    await client.signIn(grant, policy);
    unusedGrantRef.current = null;
    showToast('success', t('account.signIn.done'));
    if (navigation.isFocused()) {
      navigation.pop();
    }
  }

  function verifyCode(enteredCode: string): void {
    if (step.name !== 'code') {
      return;
    }
    if (enteredCode.length < CODE_LENGTH) {
      setError(t('account.errors.codeIncomplete'));
      return;
    }
    const {email} = step;
    runTask('verify', async () => {
      setError(undefined);
      const grant = await client.verifyCode({email, code: enteredCode});
      if (!navigation.isFocused()) {
        client.revokeGrant(grant);
      } else if (client.hasOtherAccountRecords(grant.user)) {
        unusedGrantRef.current = grant;
        setStep({name: 'policy', email});
      } else {
        // At most tombstones are left, which must not reach another account.
        await finishSignIn(grant, 'replace');
      }
    });
  }

  function changeCode(text: string): void {
    const nextCode = parseCode(text, code);
    if (nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  return {
    step,
    emailText,
    code,
    error,
    activeTask,
    changeEmailText(text) {
      setEmailText(text);
      setError(undefined);
    },
    changeCode,
    sendCode,
    verifyCode: () => verifyCode(code),
    returnToEmail() {
      setError(undefined);
      setStep({name: 'email'});
    },
    applyPolicy(policy) {
      const grant = unusedGrantRef.current;
      if (grant !== null) {
        runTask('verify', () => finishSignIn(grant, policy));
      }
    },
  };
}
