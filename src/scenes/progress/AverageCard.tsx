import {memo, type ReactElement} from 'react';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {SegmentedControl} from 'components/SegmentedControl';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {
  PERIODS,
  sampleEvenly,
  type Period,
  type Trend,
} from 'domain/progress/trend';
import {NO_VALUE} from 'i18n/formatter';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {StatisticTile} from './StatisticTile';
import {TrendChart} from './TrendChart';

const SPOKEN_POINT_COUNT = 6;

interface TrendProps {
  trend: Trend;
  target: number | undefined;
}

interface Props extends TrendProps {
  average: number | null;
  period: Period;
  onPeriodChange(period: Period): void;
}

function TrendSection({trend, target}: TrendProps): ReactElement {
  const {t} = useTranslation();
  const {formatAverage, formatDate, formatNumber} = useFormatter();
  const {points, summary} = trend;
  const first = points[0];
  const last = points[points.length - 1];
  const description =
    points.length === 1
      ? t('progress.average.singlePoint')
      : t('progress.average.description', {
          first: formatAverage(first.average),
          firstDate: formatDate(first.date),
          last: formatAverage(last.average),
          lastDate: formatDate(last.date),
        });
  return (
    <>
      <TrendChart
        accessibilityLabel={[
          t('progress.average.title'),
          ...sampleEvenly(points, SPOKEN_POINT_COUNT).map(
            point =>
              `${formatDate(point.date)}: ${formatAverage(point.average)}`,
          ),
        ].join('. ')}
        points={points}
        target={target}
      />
      <Text variant="caption" tone="secondary">
        {description}
      </Text>
      <Row isWrapping align="stretch">
        <StatisticTile
          label={t('progress.average.games')}
          value={formatNumber(summary.gameCount)}
        />
        <StatisticTile
          label={t('progress.average.bestGame')}
          value={formatAverage(summary.bestAverage)}
        />
        <StatisticTile
          label={t('games.highRun')}
          value={summary.highRun?.toString() ?? NO_VALUE}
        />
      </Row>
    </>
  );
}

export const AverageCard = memo(function AverageCard({
  average,
  period,
  onPeriodChange,
  trend,
  target,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAverage} = useFormatter();
  const navigation = useAppNavigation();
  const {change} = trend;
  const hasGames = average !== null;
  return (
    <Card>
      <Stack gap="none">
        <Text tone="secondary" role="heading">
          {t('progress.average.title')}
        </Text>
        <Row isWrapping>
          <Text variant="display" testID="average">
            {formatAverage(average)}
          </Text>
          {change ? (
            <Badge
              tone={change > 0 ? 'success' : 'warning'}
              icon={change > 0 ? 'trending-up' : 'trending-down'}
              label={(change > 0 ? '+' : '−') + formatAverage(Math.abs(change))}
            />
          ) : null}
        </Row>
      </Stack>
      {hasGames && (
        <SegmentedControl
          accessibilityLabel={t('progress.average.period')}
          options={PERIODS.map(value => ({
            value,
            label: t(`progress.average.periods.${value}`),
          }))}
          value={period}
          onChange={onPeriodChange}
        />
      )}
      {trend.points.length > 0 ? (
        <TrendSection trend={trend} target={target} />
      ) : (
        <>
          {hasGames && (
            <Text tone="secondary">
              {t('progress.average.noGamesInPeriod')}
            </Text>
          )}
          <Button
            label={t(hasGames ? 'games.log' : 'games.logFirst')}
            onPress={() => navigation.navigate('GameForm')}
          />
        </>
      )}
    </Card>
  );
});
