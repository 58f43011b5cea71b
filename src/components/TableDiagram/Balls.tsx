import type {ReactElement} from 'react';
import {DEFAULT_BALL_COLORS, type BallColors} from 'domain/table/ballColors';
import type {BallIndex, Point} from 'domain/table/coordinates';
import {BallShape} from './BallShape';
import {projectPoint} from './projection';
import {useProjection} from './ProjectionContext';

interface Props {
  /** One to three centres, cue ball first. */
  balls: readonly Point[];
  ballColors?: BallColors;
}

export function Balls({
  balls,
  ballColors = DEFAULT_BALL_COLORS,
}: Props): ReactElement {
  const projection = useProjection();
  return (
    <>
      {balls.map((ball, index) => (
        <BallShape
          key={index}
          centre={projectPoint(projection, ball)}
          radius={projection.ballRadius}
          color={ballColors[index]}
          ballIndex={index as BallIndex}
          isMarked={projection.isHighContrast}
        />
      ))}
    </>
  );
}
