import type {TFunction} from 'i18next';
import {ApiError} from 'services/api/ApiError';
import {MAX_IMPORT_MEGABYTES} from 'services/sync/SyncClient';

/** Returns the message for a failed account operation. */
export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) {
    return t('account.errors.device');
  }
  if (error.status === null) {
    return t('account.errors.network');
  }
  if (error.status === 413) {
    return t('account.errors.fileTooLarge', {size: MAX_IMPORT_MEGABYTES});
  }
  if (error.status === 429) {
    const count = Math.ceil((error.details.retryAfterSeconds ?? 60) / 60);
    return t('account.errors.rateLimited', {count});
  }
  switch (error.details.code) {
    case 'invalid_request':
      return error.details.field === 'email'
        ? t('account.errors.email')
        : t('account.errors.server');
    case 'code_incorrect':
      return t('account.errors.codeIncorrect');
    case 'code_expired':
      return t('account.errors.codeExpired');
    case 'code_attempts_exhausted':
      return t('account.errors.codeExhausted');
    case 'import_file_invalid':
      return t('account.errors.fileInvalid');
    case 'unauthorized':
      return t('account.notices.sessionExpired');
    default:
      return t('account.errors.server');
  }
}
