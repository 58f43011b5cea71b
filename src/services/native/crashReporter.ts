import * as Sentry from '@sentry/react-native';
import {Platform} from 'react-native';
import type {CrashReporter} from 'services/types';
import {sanitizeEvent} from './sanitizeEvent';

interface CrashReporterOptions {
  dsn: string | undefined;
  appVersion: string;
}

export function createCrashReporter({
  dsn,
  appVersion,
}: CrashReporterOptions): CrashReporter {
  if (!dsn) {
    return {captureError() {}, recordNavigation() {}};
  }

  Sentry.init({
    dsn,
    release: `railsight@${appVersion}`,
    dist: Platform.OS,
    // Events of the native SDKs would bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // The defaults record console output and requests as breadcrumbs.
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    initialScope: {
      contexts: {os: {name: Platform.OS, version: String(Platform.Version)}},
    },
    beforeSend: sanitizeEvent,
  });

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
    recordNavigation(routeName) {
      Sentry.addBreadcrumb({
        type: 'navigation',
        category: 'navigation',
        data: {to: routeName},
      });
    },
  };
}
