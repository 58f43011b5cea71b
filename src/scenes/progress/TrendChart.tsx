import {Fragment, useId, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text as SvgText,
  type TextAnchor,
} from 'react-native-svg';
import type {TrendPoint} from 'domain/progress/trend';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useCardContentWidth} from 'theme/windowSize';
import {useTextScale} from 'theme/textScale';
import {colors, spacing} from 'theme/tokens';
import {
  getFontFamily,
  LIMITED_TEXT_SCALE,
  textVariants,
} from 'theme/typography';
import {createChartLayout, findNearestIndex} from './chartLayout';

const CHART_HEIGHT = 180;
/** The room that a date label needs, in font sizes. */
const DATE_LABEL_WIDTH = 7;
/** Finger travel in points that decides between reading the chart and scrolling. */
const PAN_THRESHOLD = 8;

interface Props {
  accessibilityLabel: string;
  /** At least one. */
  points: TrendPoint[];
  target: number | undefined;
}

function getDateAnchor(index: number, count: number): TextAnchor {
  if (count > 1 && index === 0) {
    return 'start';
  }
  return count > 1 && index === count - 1 ? 'end' : 'middle';
}

function ChartDrawing({
  points,
  target,
  width,
  touchX,
}: Omit<Props, 'accessibilityLabel'> & {
  width: number;
  touchX: number | null;
}): ReactElement {
  const {t} = useTranslation();
  const {formatAverage, formatDate, formatNumber, language} = useFormatter();
  const gradientId = useId();
  const fontSize =
    textVariants.caption.fontSize *
    Math.min(useTextScale(), LIMITED_TEXT_SCALE);
  const font = {fontSize, fontFamily: getFontFamily('regular', language)};
  const plot = {
    left: 3 * fontSize,
    right: width - spacing.xs,
    top: 2 * fontSize,
    bottom: CHART_HEIGHT - 2 * fontSize,
  };
  const maxDateTickCount = Math.floor(
    (plot.right - plot.left) / (DATE_LABEL_WIDTH * fontSize),
  );
  const {valueTicks, dateTicks, positions, isLongerThanYear, getY} =
    createChartLayout(points, target, plot, Math.max(2, maxDateTickCount));
  const last = positions[positions.length - 1];
  const markedIndex = findNearestIndex(positions, touchX ?? last.x);
  const marked = positions[markedIndex];
  const line = positions.map(({x, y}) => `${x},${y}`).join(' ');
  const getSpan = (
    value: number,
  ): Record<'x1' | 'x2' | 'y1' | 'y2', number> => ({
    x1: plot.left,
    x2: plot.right,
    y1: getY(value),
    y2: getY(value),
  });
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accentText} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.accentText} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {valueTicks.map(value => (
        <Fragment key={value}>
          <Line {...getSpan(value)} stroke={colors.track} />
          <SvgText
            {...font}
            x={plot.left - spacing.xs}
            y={getY(value) + fontSize / 3}
            textAnchor="end"
            fill={colors.textSecondary}>
            {formatNumber(value, value < 10 ? 2 : 0)}
          </SvgText>
        </Fragment>
      ))}
      {dateTicks.map(({x, date}, index) => (
        <SvgText
          key={x}
          {...font}
          x={x}
          y={CHART_HEIGHT - spacing.xxs}
          textAnchor={getDateAnchor(index, dateTicks.length)}
          fill={colors.textSecondary}>
          {formatDate(date, isLongerThanYear ? 'shortMonthYear' : 'dayMonth')}
        </SvgText>
      ))}
      <Polygon
        points={`${positions[0].x},${plot.bottom} ${line} ${last.x},${plot.bottom}`}
        fill={`url(#${gradientId})`}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {target !== undefined && (
        <>
          <Line
            {...getSpan(target)}
            stroke={colors.gold}
            strokeDasharray="4 4"
          />
          <SvgText
            {...font}
            x={plot.left}
            y={getY(target) - spacing.xxs}
            fill={colors.gold}>
            {t('progress.average.goalLine', {target: formatAverage(target)})}
          </SvgText>
        </>
      )}
      {touchX !== null && (
        <>
          <Line
            x1={marked.x}
            x2={marked.x}
            y1={plot.top}
            y2={plot.bottom}
            stroke={colors.textSecondary}
          />
          <SvgText
            {...font}
            x={width / 2}
            y={fontSize}
            textAnchor="middle"
            fill={colors.text}>
            {`${formatDate(points[markedIndex].date)} · ${formatAverage(points[markedIndex].average)}`}
          </SvgText>
        </>
      )}
      <Circle cx={marked.x} cy={marked.y} r={4.5} fill={colors.text} />
    </Svg>
  );
}

/** While a finger is on the chart, it shows the nearest point's date and value. */
export function TrendChart({
  accessibilityLabel,
  ...props
}: Props): ReactElement {
  const width = useCardContentWidth();
  const [touchX, setTouchX] = useState<number | null>(null);
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-PAN_THRESHOLD, PAN_THRESHOLD],
    failOffsetY: [-PAN_THRESHOLD, PAN_THRESHOLD],
    onBegin: ({x}) => setTouchX(x),
    onUpdate: ({x}) => setTouchX(x),
    onFinalize: () => setTouchX(null),
  });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={{height: CHART_HEIGHT}}>
        <ChartDrawing {...props} width={width} touchX={touchX} />
      </View>
    </GestureDetector>
  );
}
