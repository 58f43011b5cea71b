import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {SideScore} from 'domain/liveGame/liveGame';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {colors, sizes} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {useIsTablet} from 'theme/windowSize';
import {styles} from './styles';

/** Fractions of the screen width at which two and three digits fit a panel. */
const TWO_DIGIT_FONT_RATIO = 0.26;
const THREE_DIGIT_FONT_RATIO = 0.18;
/** The screen height that the header, footer and labels take. */
const RESERVED_HEIGHT = 300;
const MAX_FONT_HEIGHT_RATIO = 0.24;
/** Points up to this size get no extra space below them. */
const COMPACT_FONT_SIZE = 70;
const TEXT_VARIANTS = {
  phone: {primary: 'label', secondary: 'body', caption: 'caption'},
  tablet: {primary: 'heading', secondary: 'title', caption: 'title'},
} as const;

interface Props {
  name: string;
  ballColor: string;
  score: SideScore;
  target: number | null;
  /** Null while the other side is at the table. */
  currentRun: number | null;
}

/** The side at the table is filled with the colour of its ball. */
export function SidePanel({
  name,
  ballColor,
  score,
  target,
  currentRun,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAverage} = useFormatter();
  const {width, height} = useWindowDimensions();
  const variants = TEXT_VARIANTS[useIsTablet() ? 'tablet' : 'phone'];
  const isActive = currentRun !== null;
  const textProps = {
    tone: isActive ? 'inverse' : 'primary',
    maxScale: LIMITED_TEXT_SCALE,
  } as const;
  const fontSize = Math.min(
    Math.min(width, sizes.maxContentWidth) *
      (score.points < 100 ? TWO_DIGIT_FONT_RATIO : THREE_DIGIT_FONT_RATIO),
    (height - RESERVED_HEIGHT) * MAX_FONT_HEIGHT_RATIO,
  );
  const status = isActive
    ? t('games.live.currentRun', {run: currentRun})
    : t('games.live.waiting');
  const targetText = target === null ? '' : t('games.live.target', {target});
  const statistics = [
    [t('games.average'), formatAverage(score.average)],
    [t('games.highRun'), String(score.highRun)],
  ];
  return (
    <Stack
      accessible
      role="group"
      aria-label={[
        name,
        t('games.pointCount', {count: score.points}),
        targetText,
        status,
        ...statistics.map(statistic => statistic.join(' ')),
      ]
        .filter(Boolean)
        .join(', ')}
      gap="xxs"
      isFlexible
      style={[
        styles.panel,
        isActive
          ? {backgroundColor: ballColor, borderColor: ballColor}
          : {borderColor: colors.controlBorder},
      ]}>
      <Text
        {...textProps}
        variant={variants.primary}
        weight="black"
        align="center"
        numberOfLines={2}>
        {name}
      </Text>
      <Text
        {...textProps}
        variant={variants.secondary}
        weight="bold"
        align="center">
        {status}
      </Text>
      {/* Anchored at the bottom, so that a wrapped name does not shift the points. */}
      <Stack
        gap="none"
        justify="flex-end"
        style={[
          styles.pointsArea,
          {paddingBottom: Math.max(0, fontSize - COMPACT_FONT_SIZE) * 1.5},
        ]}>
        <Text
          variant="display"
          align="center"
          maxScale={1}
          style={{
            fontSize,
            lineHeight: fontSize * 1.2,
            color: isActive ? colors.textInverse : ballColor,
          }}>
          {score.points}
        </Text>
        <Text
          {...textProps}
          variant={variants.secondary}
          weight="bold"
          align="center">
          {targetText || ' '}
        </Text>
      </Stack>
      {statistics.map(([label, value]) => (
        <Row key={label} gap="xxs" justify="space-between">
          <Text
            {...textProps}
            variant={variants.caption}
            style={styles.statisticLabel}>
            {label}
          </Text>
          <Text
            {...textProps}
            variant={variants.primary}
            weight="black"
            maxScale={1}>
            {value}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
