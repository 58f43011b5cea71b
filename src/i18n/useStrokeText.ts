import type {BallHit} from 'domain/solver/types';
import {getClockPosition, type TipPosition} from 'domain/systems/strokeSetting';
import {useFormatter} from './useFormatter';
import {useTranslation} from './useTranslation';

interface StrokeText {
  /** The side and height of the tip, or the word for a centre hit. */
  listTipParts(tip: TipPosition): string[];
  /** Returns null at the centre. */
  formatClockPosition(tip: TipPosition): string | null;
  formatSpeed(speedLevel: number): string;
  formatEighths(hit: BallHit): string;
  formatDegrees(angleDeg: number, fractionDigits?: number): string;
}

export function useStrokeText(): StrokeText {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();

  function formatTips(
    direction: 'left' | 'right' | 'above' | 'below',
    tips: number,
  ): string[] {
    const count = Math.abs(tips);
    return count === 0
      ? []
      : [t(`shot.tip.${direction}`, {count, tips: formatNumber(count)})];
  }

  return {
    listTipParts({sideTips, verticalTips}) {
      const parts = [
        ...formatTips(sideTips < 0 ? 'left' : 'right', sideTips),
        ...formatTips(verticalTips < 0 ? 'below' : 'above', verticalTips),
      ];
      return parts.length > 0 ? parts : [t('shot.tip.centre')];
    },
    formatClockPosition(tip) {
      const clock = getClockPosition(tip);
      return (
        clock &&
        t(clock.minute === 0 ? 'shot.tip.hour' : 'shot.tip.halfHour', {
          hour: clock.hour,
        })
      );
    },
    formatSpeed: speedLevel =>
      t('shot.speed.level', {level: formatNumber(speedLevel)}),
    formatEighths: ({eighths, isWholeEighth}) =>
      eighths === 0 ? '<1/8' : `${isWholeEighth ? '' : '≈'}${eighths}/8`,
    formatDegrees: (angleDeg, fractionDigits = 0) =>
      `${formatNumber(angleDeg, fractionDigits)}°`,
  };
}
