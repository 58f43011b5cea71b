import {memo, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {suggestDrill} from 'domain/drills/catalogue';
import {
  MIN_PATTERN_MISS_COUNT,
  MIN_PATTERN_SHARE,
  type MissPattern,
} from 'domain/progress/missPatterns';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useIsTextLarge} from 'theme/textScale';

const SHOWN_PATTERN_COUNT = 3;

function PatternRow({pattern}: {pattern: MissPattern}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const Layout = isTextLarge ? Stack : Row;
  const drill = suggestDrill(pattern.systemId, pattern.missType);
  const drillName = t(`drills.${drill.id}.name`);
  return (
    <Layout gap="xs">
      <Stack accessible gap="none" isFlexible={!isTextLarge}>
        <Text variant="label">
          {t(`progress.patterns.types.${pattern.missType}`, {
            system: t(`common.systems.${pattern.systemId}`),
          })}
        </Text>
        <Text tone="secondary">
          {t('progress.patterns.share', {
            typeCount: formatNumber(pattern.count),
            missCount: formatNumber(pattern.missCount),
          })}
        </Text>
        <Text variant="caption" tone="info">
          {t('progress.patterns.suggestion', {drill: drillName})}
        </Text>
      </Stack>
      <Button
        isCompact
        variant="secondary"
        label={t('progress.patterns.drill')}
        accessibilityLabel={t('progress.patterns.drillLabel', {
          drill: drillName,
        })}
        onPress={() => navigation.navigate('Drill', {drillId: drill.id})}
      />
    </Layout>
  );
}

export const MissPatternsCard = memo(function MissPatternsCard({
  patterns,
}: {
  patterns: MissPattern[];
}): ReactElement {
  const {t} = useTranslation();
  const {formatPercent} = useFormatter();
  return (
    <Card title={t('progress.patterns.title')}>
      {patterns.slice(0, SHOWN_PATTERN_COUNT).map(pattern => (
        <PatternRow
          key={`${pattern.systemId}:${pattern.missType}`}
          pattern={pattern}
        />
      ))}
      {patterns.length === 0 && (
        <Text tone="secondary">
          {t('progress.patterns.empty', {
            share: formatPercent(MIN_PATTERN_SHARE),
            min: MIN_PATTERN_MISS_COUNT,
          })}
        </Text>
      )}
    </Card>
  );
});
