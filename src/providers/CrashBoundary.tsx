import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {FailureScreen} from 'components/FailureScreen';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';

/** Reports a render error, and offers to remount the navigation at Home. */
export function CrashBoundary({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const {crashReporter} = useServices();
  return (
    <ErrorBoundary
      onError={error => crashReporter.captureError(error)}
      fallbackRender={({resetErrorBoundary}) => (
        <FailureScreen
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          actionLabel={t('common.crash.action')}
          onAction={resetErrorBoundary}
        />
      )}>
      {children}
    </ErrorBoundary>
  );
}
