import type {ReactElement} from 'react';
import {Text} from 'react-native-svg';
import type {Point} from 'domain/table/coordinates';
import {getFontFamily} from 'theme/typography';

/** The mean advance of a Nunito digit or separator, in em. */
const CHARACTER_WIDTH = 0.56;
/** From the centre of a digit to its baseline, in em. */
const BASELINE_OFFSET = 0.35;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH;
}

/** Returns the size of the numbers on a diagram with `scale` points per metre. */
export function getNumberFontSize(scale: number): number {
  return Math.min(15, Math.max(9, scale / 14));
}

interface Props {
  centre: Point;
  text: string;
  fontSize: number;
  color: string;
}

export function DiagramText({
  centre,
  text,
  fontSize,
  color,
}: Props): ReactElement {
  return (
    <Text
      x={centre.x}
      y={centre.y + fontSize * BASELINE_OFFSET}
      fontSize={fontSize}
      fontFamily={getFontFamily('extraBold')}
      // Without a weight, iOS replaces the named font with its regular weight.
      fontWeight="800"
      textAnchor="middle"
      fill={color}>
      {text}
    </Text>
  );
}
