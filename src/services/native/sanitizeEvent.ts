import type {ErrorEvent, Exception, StackFrame} from '@sentry/react-native';

const BUNDLE_FILE_PATTERN =
  /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

/** The stack parser can mistake lines of a multiline message for frames. */
function isBundleFrame(frame: StackFrame): boolean {
  return BUNDLE_FILE_PATTERN.test(frame.filename ?? '');
}

function sanitizeException({
  type = '',
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: {frames: stacktrace?.frames?.filter(isBundleFrame)},
  };
}

/**
 * Rebuilds `event` from an allowlist. Exception messages are omitted: they
 * quote invalid values, and no pattern can recognise a note or a name.
 */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    contexts: {os: event.contexts?.os},
    breadcrumbs: event.breadcrumbs?.filter(
      ({category}) => category === 'navigation',
    ),
    exception: {values: event.exception?.values?.map(sanitizeException)},
  };
}
