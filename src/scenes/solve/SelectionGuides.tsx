import type {ReactElement} from 'react';
import {Circle, G} from 'react-native-svg';
import {projectPoint} from 'components/TableDiagram/projection';
import {useProjection} from 'components/TableDiagram/ProjectionContext';
import {TablePath} from 'components/TableDiagram/TablePath';
import type {Point} from 'domain/table/coordinates';
import {TABLE_LENGTH, TABLE_WIDTH} from 'domain/table/dimensions';
import {colors, sizes} from 'theme/tokens';

/** Rings the selected ball, and joins it to the rails so that its diamonds can be read. */
export function SelectionGuides({ball}: {ball: Point}): ReactElement {
  const {x, y} = projectPoint(useProjection(), ball);
  return (
    <G opacity={0.85}>
      <TablePath
        isSecondary
        color={colors.gold}
        points={[
          {...ball, x: 0},
          {...ball, x: TABLE_LENGTH},
        ]}
      />
      <TablePath
        isSecondary
        color={colors.gold}
        points={[
          {...ball, y: 0},
          {...ball, y: TABLE_WIDTH},
        ]}
      />
      <Circle
        cx={x}
        cy={y}
        r={sizes.touchTarget / 2}
        fill={colors.pressedOverlay}
        stroke={colors.gold}
      />
    </G>
  );
}
