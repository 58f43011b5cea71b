import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Text} from 'components/Text';
import {deleteFutureEntries} from 'data/daily/thunks';
import {useAppDispatch} from 'data/hooks';
import {convertDateToDayNumber} from 'domain/daily/utcDate';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';

/** A shorter wait is better than deleting an entry. */
const MIN_DELETION_DAY_COUNT = 7;

interface Props {
  /** Later than `today`. */
  entryDate: string;
  today: string;
}

/** Explains a clock that is behind the last entry, and recovers from one that was far ahead. */
export function ClockNotice({entryDate, today}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const dayCount =
    convertDateToDayNumber(entryDate) - convertDateToDayNumber(today);
  return (
    <Card variant="warning" title={t('daily.clock.title')}>
      <Text>{t('daily.clock.message', {date: formatDate(entryDate)})}</Text>
      {dayCount >= MIN_DELETION_DAY_COUNT && (
        <Button
          variant="secondary"
          label={t('daily.clock.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('daily.clock.confirmTitle')}
          message={t('daily.clock.confirmMessage', {date: formatDate(today)})}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(deleteFutureEntries(today))}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
