import type {ReactElement} from 'react';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import type {MonthHeader} from 'domain/history/entries';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {styles} from './styles';

export function MonthRow({month, summary}: MonthHeader): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatAverage} = useFormatter();
  return (
    <Row
      isWrapping
      gap="xxs"
      justify="space-between"
      style={styles.monthHeader}>
      <Text variant="label" weight="extraBold" role="heading">
        {formatDate(month, 'monthYear')}
      </Text>
      {summary.gameCount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('games.gameCount', {count: summary.gameCount})}
          {' · '}
          {t('games.averageValue', {average: formatAverage(summary.average)})}
        </Text>
      )}
    </Row>
  );
}
