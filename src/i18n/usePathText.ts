import type {ShotEvent} from 'domain/physics/types';
import type {Shot} from 'domain/solver/types';
import type {BallColors} from 'domain/table/ballColors';
import {
  BALL_INDICES,
  convertMetresToDiamonds,
  type BallIndex,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {
  convertToView,
  getNearestSide,
  type TableView,
} from 'domain/table/tableView';
import {useFormatter} from './useFormatter';
import {useTranslation} from './useTranslation';

export const BALL_ROLES = ['cue', 'first', 'second'] as const;

interface PathText {
  /** Diamonds from the left and bottom cushions of the view. */
  describePoint(point: Point, fractionDigits?: number): string;
  describeBall(balls: BallLayout, ballIndex: BallIndex): string;
  describeLayout(balls: BallLayout): string;
  /** One sentence per contact of the cue ball, then the outcome. */
  describePath(shot: Shot): string[];
}

/** Puts a diagram into words, with the sides named as they appear in `view`. */
export function usePathText(view: TableView, ballColors: BallColors): PathText {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();

  function formatCoordinates(
    point: Point,
    fractionDigits = 1,
  ): {left: string; bottom: string} {
    const {x, y} = convertMetresToDiamonds(convertToView(point, view));
    return {
      left: formatNumber(x, fractionDigits),
      bottom: formatNumber(y, fractionDigits),
    };
  }

  function describePoint(point: Point, fractionDigits?: number): string {
    return t('shot.path.point', formatCoordinates(point, fractionDigits));
  }

  function describeBall(balls: BallLayout, ballIndex: BallIndex): string {
    return t('shot.path.ball', {
      ball: t(`shot.balls.${BALL_ROLES[ballIndex]}`),
      color: t(`shot.colors.${ballColors[ballIndex]}`),
      ...formatCoordinates(balls[ballIndex]),
    });
  }

  function describeEvent(event: ShotEvent, shot: Shot): string[] {
    if (event.type === 'cushion') {
      const side = getNearestSide(event, view);
      const {left, bottom} = formatCoordinates(event);
      return [
        t(`shot.path.rails.${side}`, {
          number: shot.rails.indexOf(event) + 1,
          distance: side === 'left' || side === 'right' ? bottom : left,
        }),
      ];
    }
    return event.ball === 0
      ? [
          t('shot.path.contact', {
            color: t(`shot.colors.${ballColors[event.otherBall]}`),
          }),
        ]
      : [];
  }

  return {
    describePoint,
    describeBall,
    describeLayout: balls =>
      BALL_INDICES.map(index => describeBall(balls, index)).join(' '),
    describePath: shot => [
      ...shot.recording.events
        .filter(event => event.time <= shot.endTime)
        .flatMap(event => describeEvent(event, shot)),
      t(`shot.path.outcomes.${shot.outcome}`),
    ],
  };
}
