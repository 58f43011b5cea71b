import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import type {TypedRecord} from 'data/records/types';
import {selectFailedRecords} from 'data/sync/selectors';
import {retryFailedRecords} from 'data/sync/thunks';
import type {RecordType} from 'domain/records/schemas';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';

const MAX_LISTED_COUNT = 20;
/** The fields that a player can correct in a form. */
const EDITABLE_FIELDS = [
  'name',
  'note',
  'opponent',
  'points',
  'innings',
  'date',
  'target',
  'deadline',
] as const;

function FailedRecordCard({type, record}: TypedRecord): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {entity, rejectedField} = record;
  const label = [entity?.name, entity?.opponent, entity?.note].find(
    (text): text is string => typeof text === 'string' && text !== '',
  );
  const field = EDITABLE_FIELDS.find(name => rejectedField === `data.${name}`);
  const typeName = t(`account.failed.types.${type as RecordType}`, {
    defaultValue: t('account.failed.types.other'),
  });
  return (
    <Card accessible>
      <Stack gap="none">
        <Text variant="label" numberOfLines={2}>
          {label ? `${typeName} · ${label}` : typeName}
        </Text>
        <Text tone="secondary">
          {t('account.failed.changedOn', {
            date: formatDate(new Date(record.updatedAt)),
          })}
        </Text>
        {field && (
          <Text tone="warning">
            {t('account.failed.field', {
              field: t(`account.failed.fields.${field}`),
            })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

export function FailedRecordsSheet({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const dispatch = useAppDispatch();
  const failedRecords = useAppSelector(selectFailedRecords);
  const unlistedCount = failedRecords.length - MAX_LISTED_COUNT;

  function retryRecords(): void {
    onDismiss();
    dispatch(retryFailedRecords());
  }

  return (
    <Sheet
      title={t('account.failed.title')}
      onDismiss={onDismiss}
      footer={<Button label={t('common.retry')} onPress={retryRecords} />}>
      <Text tone="secondary">{t('account.failed.message')}</Text>
      {failedRecords.slice(0, MAX_LISTED_COUNT).map(({type, record}) => (
        <FailedRecordCard
          key={`${type}/${record.id}`}
          type={type}
          record={record}
        />
      ))}
      {unlistedCount > 0 && (
        <Text tone="secondary" align="center">
          {t('account.failed.more', {number: formatNumber(unlistedCount)})}
        </Text>
      )}
    </Sheet>
  );
}
