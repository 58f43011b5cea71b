import type {ReactElement} from 'react';
import {Circle} from 'react-native-svg';
import {getPolyline, getPositionAt} from 'domain/physics/trajectory';
import type {Shot} from 'domain/solver/types';
import {DEFAULT_BALL_COLORS, type BallColors} from 'domain/table/ballColors';
import {BALL_INDICES} from 'domain/table/coordinates';
import {ballColors as ballFills, colors} from 'theme/tokens';
import {KissMark} from './KissMark';
import {projectPoint} from './projection';
import {useProjection} from './ProjectionContext';
import {RailBadges} from './RailBadges';
import {listVisibleLabels, type SystemNumbersProps} from './SystemNumbers';
import {TablePath} from './TablePath';

interface Props {
  shot: Shot;
  ballColors?: BallColors;
  /** The diagram's numbers, which the rail badges avoid. */
  numbers?: SystemNumbersProps;
  /** Draws the cue ball's path alone. */
  isSimplified?: boolean;
}

/** The cue ball's path with its contacts, and the dashed path of the first ball. */
export function ShotPaths({
  shot: {recording, endTime, rails, kiss},
  ballColors = DEFAULT_BALL_COLORS,
  numbers = {},
  isSimplified,
}: Props): ReactElement {
  const projection = useProjection();
  const cuePath = <TablePath points={getPolyline(recording, 0, endTime)} />;
  if (isSimplified) {
    return cuePath;
  }
  const {firstBall} = recording.verdict;
  const contacts = recording.events.filter(
    event => event.type === 'ball' && event.ball === 0 && event.time <= endTime,
  );
  const restingBalls = BALL_INDICES.map(index =>
    getPositionAt(recording, index, 0),
  );
  return (
    <>
      {firstBall !== null && (
        <TablePath
          isSecondary
          points={getPolyline(recording, firstBall, endTime)}
          color={
            ballColors[firstBall] === 'red'
              ? colors.redBallPath
              : ballFills[ballColors[firstBall]]
          }
        />
      )}
      {cuePath}
      {contacts.map((contact, index) => {
        const {x, y} = projectPoint(projection, contact);
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={projection.ballRadius}
            fill="none"
            stroke={colors.text}
          />
        );
      })}
      {kiss && <KissMark point={kiss.point} />}
      <RailBadges
        rails={rails}
        obstacles={[
          ...restingBalls,
          ...contacts,
          ...listVisibleLabels(numbers, projection).map(({point}) => point),
          ...(kiss ? [kiss.point] : []),
        ]}
      />
    </>
  );
}
