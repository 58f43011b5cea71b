import {
  useEffect,
  useEffectEvent,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AppState} from 'react-native';
import {showToast} from 'components/Toast';
import type {AppStore} from 'data/store';
import {useTranslation} from 'i18n/useTranslation';
import {createApiClient} from 'services/api/client';
import {useServices} from 'services/ServicesContext';
import {SyncClient, type SyncNotice} from 'services/sync/SyncClient';
import {SyncContext} from 'services/sync/SyncContext';

interface Props {
  /** It must be loaded. */
  store: AppStore;
  children: ReactNode;
}

/** Runs sync while mounted, and stores pending writes when the app leaves the foreground. */
export function SyncProvider({store, children}: Props): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const client = useMemo(
    () =>
      services.apiUrl === null
        ? null
        : new SyncClient({
            ...services,
            store,
            api: createApiClient(services.apiUrl),
          }),
    [services, store],
  );
  const showNotice = useEffectEvent((notice: SyncNotice) =>
    showToast('error', t(`account.notices.${notice}`)),
  );

  useEffect(() => {
    client?.start(notice => showNotice(notice));
    const subscription = AppState.addEventListener('change', appState => {
      // Android pauses the timer on which redux-persist would write.
      store.flush();
      if (appState !== 'inactive') {
        client?.setForeground(appState === 'active');
      }
    });
    return () => {
      subscription.remove();
      client?.stop();
    };
  }, [client, store]);

  return <SyncContext value={client}>{children}</SyncContext>;
}
