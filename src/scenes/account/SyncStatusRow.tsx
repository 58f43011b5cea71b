import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Stack';
import {Text, TONE_COLORS, type Tone} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectFailedRecords, selectPendingRecords} from 'data/sync/selectors';
import {selectSyncPhase, type SyncPhase} from 'data/sync/slice';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useSyncClient} from 'services/sync/SyncContext';
import {useIsTextLarge} from 'theme/textScale';
import {colors, radii, spacing} from 'theme/tokens';

type SyncStatus = SyncPhase | 'partial';

const APPEARANCES: Record<SyncStatus, {icon: IconName; tone: Tone}> = {
  idle: {icon: 'cloud-check-outline', tone: 'success'},
  partial: {icon: 'cloud-alert-outline', tone: 'warning'},
  syncing: {icon: 'cloud-sync-outline', tone: 'info'},
  retrying: {icon: 'cloud-alert-outline', tone: 'warning'},
  offline: {icon: 'cloud-off-outline', tone: 'secondary'},
};

function getSyncStatus(
  phase: SyncPhase,
  pendingCount: number,
  failedCount: number,
): SyncStatus {
  if (phase !== 'idle') {
    return phase;
  }
  if (pendingCount > 0) {
    return 'syncing';
  }
  return failedCount > 0 ? 'partial' : 'idle';
}

export function SyncStatusRow(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const isTextLarge = useIsTextLarge();
  const client = useSyncClient();
  const phase = useAppSelector(selectSyncPhase);
  const pendingCount = useAppSelector(
    state => selectPendingRecords(state).length,
  );
  const failedCount = useAppSelector(
    state => selectFailedRecords(state).length,
  );
  const status = getSyncStatus(phase, pendingCount, failedCount);
  const {icon, tone} = APPEARANCES[status];
  return (
    <Row gap={isTextLarge ? 'none' : 'sm'} style={styles.row}>
      {!isTextLarge && <Icon name={icon} color={TONE_COLORS[tone]} />}
      <Stack gap="none" isFlexible accessible>
        <Text weight="extraBold">{t(`account.status.${status}.title`)}</Text>
        <Text tone="secondary">
          {pendingCount > 0
            ? t('account.status.pending', {
                count: pendingCount,
                number: formatNumber(pendingCount),
              })
            : t(`account.status.${status}.description`)}
        </Text>
      </Stack>
      <IconButton
        icon="refresh"
        accessibilityLabel={t('account.status.syncNow')}
        isDisabled={status === 'offline'}
        onPress={() => client.syncNow()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginTop: spacing.xs,
    marginBottom: spacing.xxs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
