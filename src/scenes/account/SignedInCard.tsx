import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListRow} from 'components/ListRow';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectFailedRecords, selectUnsyncedCount} from 'data/sync/selectors';
import {addEmailBreakPoint} from 'i18n/addBreakPoints';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {sizes} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {FailedRecordsSheet} from './FailedRecordsSheet';
import {IconCircle} from './IconCircle';
import {styles} from './styles';
import {SyncStatusRow} from './SyncStatusRow';
import {useAccountViewModel} from './useAccountViewModel';

export function SignedInCard({email}: {email: string}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const model = useAccountViewModel();
  const {activeTask, openSheet, setOpenSheet} = model;
  const failedCount = useAppSelector(
    state => selectFailedRecords(state).length,
  );
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const isBusy = activeTask !== null;
  const spinner = (
    <ActivityIndicator aria-label={t('common.loading')} size={sizes.icon} />
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card style={styles.accountCard}>
      <Row gap="sm">
        <IconCircle icon="account" />
        <Stack gap="none" isFlexible>
          <Text tone="secondary" role="heading">
            {t('account.title')}
          </Text>
          <Text variant="label" maxScale={LIMITED_TEXT_SCALE}>
            {/* A long address wraps at the zero-width space, not inside a word. */}
            {addEmailBreakPoint(email)}
          </Text>
        </Stack>
      </Row>
      <SyncStatusRow />
      {failedCount > 0 && (
        <ListRow
          icon="alert-circle-outline"
          isDestructive
          title={t('account.failed.row', {
            count: failedCount,
            number: formatNumber(failedCount),
          })}
          onPress={() => setOpenSheet('failedRecords')}
        />
      )}
      <ListRow
        icon="tray-arrow-up"
        title={t('account.export.title')}
        description={t('account.export.description')}
        isDisabled={isBusy}
        trailing={activeTask === 'export' ? spinner : undefined}
        onPress={model.exportRecords}
      />
      <ListRow
        icon="backup-restore"
        title={t('account.restore.title')}
        description={t('account.restore.description')}
        isDisabled={isBusy}
        trailing={activeTask === 'restore' ? spinner : undefined}
        onPress={model.restoreRecords}
      />
      <View style={styles.divider} />
      <ListRow
        icon="logout"
        title={t('account.signOut.action')}
        isDisabled={isBusy}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon="delete-outline"
        isDestructive
        title={t('account.delete.action')}
        isDisabled={isBusy}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'failedRecords' && (
        <FailedRecordsSheet onDismiss={closeSheet} />
      )}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={
            unsyncedCount === 0
              ? t('account.signOut.message')
              : t('account.signOut.unsynced', {
                  count: unsyncedCount,
                  number: formatNumber(unsyncedCount),
                })
          }
          confirmLabel={t('account.signOut.action')}
          onConfirm={model.signOut}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('account.delete.title')}
          message={t('account.delete.message', {
            email: addEmailBreakPoint(email),
          })}
          confirmLabel={t('account.delete.action')}
          isBusy={isBusy}
          onConfirm={model.deleteAccount}
          onDismiss={closeSheet}
        />
      )}
    </Card>
  );
}
