import {Fragment, type ReactElement} from 'react';
import {Circle} from 'react-native-svg';
import type {CushionEvent, Rail} from 'domain/physics/types';
import {
  getDirection,
  translatePoint,
  type Point,
} from 'domain/table/coordinates';
import {colors} from 'theme/tokens';
import {layOutBadges} from './badgeLayout';
import {DiagramText, getNumberFontSize} from './DiagramText';
import {FRAME_WIDTH, projectPoint} from './projection';
import {useProjection} from './ProjectionContext';

const INWARD_DIRECTIONS_RAD: Record<Rail, number> = {
  W: 0,
  S: Math.PI / 2,
  E: Math.PI,
  N: -Math.PI / 2,
};

interface Props {
  rails: readonly CushionEvent[];
  /** The centres of balls, marks and numbers that the badges must not cover. */
  obstacles: readonly Point[];
}

/** Numbers the cushion contacts in the order of play. */
export function RailBadges({rails, obstacles}: Props): ReactElement {
  const projection = useProjection();
  const fontSize = getNumberFontSize(projection.scale);
  const radius = fontSize * 0.72;
  const margin = FRAME_WIDTH * projection.scale + radius;
  const centres = layOutBadges(
    rails.map(contact => {
      const point = projectPoint(projection, contact);
      const innerPoint = translatePoint(
        contact,
        INWARD_DIRECTIONS_RAD[contact.rail],
        1,
      );
      return {
        point,
        inwardRad: getDirection(point, projectPoint(projection, innerPoint)),
      };
    }),
    radius,
    obstacles.map(point => ({
      centre: projectPoint(projection, point),
      radius: projection.ballRadius + 2,
    })),
    ({x, y}) =>
      Math.min(x, y, projection.width - x, projection.height - y) >= margin,
  );
  return (
    <>
      {centres.map((centre, index) => (
        <Fragment key={index}>
          <Circle
            cx={centre.x}
            cy={centre.y}
            r={radius}
            fill={colors.background}
            stroke={colors.text}
          />
          <DiagramText
            centre={centre}
            text={String(index + 1)}
            fontSize={fontSize}
            color={colors.text}
          />
        </Fragment>
      ))}
    </>
  );
}
