import {useRef, useState} from 'react';
import {useTranslation} from 'i18n/useTranslation';
import {ApiError} from 'services/api/ApiError';
import {useServices} from 'services/ServicesContext';
import {describeError} from './describeError';

interface ExclusiveTask<Name> {
  activeTask: Name | null;
  /** Does nothing while another task runs, so a double tap sends one request. */
  runTask(name: Name, task: () => Promise<void>): void;
}

/** Runs one account operation at a time, and passes its failure to `onError` as text. */
export function useExclusiveTask<Name extends string>(
  onError: (message: string) => void,
): ExclusiveTask<Name> {
  const {t} = useTranslation();
  const {crashReporter} = useServices();
  const [activeTask, setActiveTask] = useState<Name | null>(null);
  const isRunningRef = useRef(false);

  async function runTask(name: Name, task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveTask(name);
    try {
      await task();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        crashReporter.captureError(error);
      }
      onError(describeError(error, t));
    }
    isRunningRef.current = false;
    setActiveTask(null);
  }

  return {activeTask, runTask};
}
