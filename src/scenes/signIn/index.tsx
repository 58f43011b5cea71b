import type {ReactElement} from 'react';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {PolicyStep} from './PolicyStep';
import {useSignInViewModel} from './useSignInViewModel';

export function SignInScene(): ReactElement {
  const model = useSignInViewModel();
  const {step} = model;
  switch (step.name) {
    case 'email':
      return <EmailStep model={model} />;
    case 'code':
      return <CodeStep model={model} sentCode={step} />;
    case 'policy':
      return <PolicyStep model={model} email={step.email} />;
  }
}
