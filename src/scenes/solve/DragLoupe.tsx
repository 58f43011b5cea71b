import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {projectPoint} from 'components/TableDiagram/projection';
import {useProjection} from 'components/TableDiagram/ProjectionContext';
import {TableSurface} from 'components/TableDiagram/TableSurface';
import type {Point} from 'domain/table/coordinates';
import {clampToRange} from 'domain/table/numbers';
import {colors, radii} from 'theme/tokens';

const SIZE = 92;
const MAGNIFICATION = 2;
/** From the dragged ball to the centre of the loupe, in points. */
const FINGER_CLEARANCE = 88;

interface Props {
  ball: Point;
  /** The diagram layers to magnify. */
  children: ReactNode;
}

/** Shows the dragged ball above the finger, or beside it near the top rail. */
export function DragLoupe({ball, children}: Props): ReactElement {
  const projection = useProjection();
  const {x, y} = projectPoint(projection, ball);
  const hasRoomAbove = y > FINGER_CLEARANCE + SIZE / 2;
  const sideOffset =
    x < projection.width / 2 ? FINGER_CLEARANCE : -FINGER_CLEARANCE;
  const position = {
    left: clampToRange((hasRoomAbove ? x : x + sideOffset) - SIZE / 2, {
      min: 0,
      max: projection.width - SIZE,
    }),
    top: Math.max(0, y - FINGER_CLEARANCE - SIZE / 2),
  };
  const span = SIZE / MAGNIFICATION;
  return (
    <View aria-hidden style={[styles.loupe, position]}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${x - span / 2} ${y - span / 2} ${span} ${span}`}>
        <TableSurface />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    position: 'absolute',
    pointerEvents: 'none',
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.background,
  },
});
