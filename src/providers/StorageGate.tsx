import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {FailureScreen} from 'components/FailureScreen';
import {Text} from 'components/Text';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {retryStorageRead, selectStorageStatus} from 'data/persistence/slice';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n/useTranslation';
import {colors, spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

/** Renders the app once its records are loaded, and reports storage failures. */
export function StorageGate({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectStorageStatus);
  useAnnouncement(
    status === 'writeFailed' ? t('common.storage.writeFailed') : null,
  );

  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        style={styles.loading}
      />
    );
  }
  if (status === 'readFailed' || status === 'newerFormat') {
    return (
      <FailureScreen
        title={t('common.storage.readFailedTitle')}
        message={t(`common.storage.${status}`)}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(retryStorageRead())}
      />
    );
  }
  return (
    <>
      {status === 'writeFailed' && (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
          <Text
            role="alert"
            tone="warning"
            weight="bold"
            maxScale={LIMITED_TEXT_SCALE}>
            {t('common.storage.writeFailed')}
          </Text>
        </SafeAreaView>
      )}
      {/* Measures the insets again, because the banner can cover the top one. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const styles = StyleSheet.create({
  loading: {flex: 1},
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningTint,
  },
});
