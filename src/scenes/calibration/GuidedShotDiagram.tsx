import {useMemo, type ReactElement} from 'react';
import {TableDiagram} from 'components/TableDiagram';
import {Balls} from 'components/TableDiagram/Balls';
import {RailBadges} from 'components/TableDiagram/RailBadges';
import {
  ROLE_COLORS,
  SystemNumbers,
} from 'components/TableDiagram/SystemNumbers';
import {TableGestures} from 'components/TableDiagram/TableGestures';
import {TablePath} from 'components/TableDiagram/TablePath';
import {GUIDED_SHOTS} from 'domain/calibration/guidedShots';
import {
  getArrivalContact,
  readMarkedArrival,
  traceGuidedShot,
} from 'domain/calibration/markedArrival';
import {BASE_ORIENTATION} from 'domain/table/orientation';
import {listMarkers, listRailLabels} from 'domain/systems/railNumbers';
import type {Point} from 'domain/table/coordinates';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useContentWidth} from 'theme/windowSize';

/** Start numbers would be mistaken for arrivals, whose rail they share. */
const RAIL_LABELS = listRailLabels('corner5', BASE_ORIENTATION).filter(
  ({role}) => role !== 'start',
);

interface Props {
  shotIndex: number;
  arrival: number;
  onMark(arrival: number): void;
}

/** The expected path, and the player's own last leg to the marked arrival. */
export function GuidedShotDiagram({
  shotIndex,
  arrival,
  onMark,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDiamonds} = useFormatter();
  const shot = GUIDED_SHOTS[shotIndex];
  const {cue, path, rails} = useMemo(() => traceGuidedShot(shot), [shot]);
  const markers = listMarkers({
    kind: 'diamond',
    start: shot.start,
    arrival,
    aim: {
      systemId: 'corner5',
      orientation: BASE_ORIENTATION,
      rail: 'N',
      value: shot.aim,
    },
    isInRange: true,
  });
  const width = useContentWidth();
  const [aimMarker, startMarker] = markers;
  const markPoint = (point: Point): void => onMark(readMarkedArrival(point));
  return (
    <TableDiagram
      width={width}
      accessibilityLabel={t('tables.calibration.diagram', {
        start: formatDiamonds(shot.start),
        aim: formatDiamonds(shot.aim),
        arrival: formatDiamonds(shot.arrival),
      })}
      overlay={
        <TableGestures isHorizontal onTap={markPoint} onDrag={markPoint} />
      }>
      <TablePath
        isSecondary
        color={ROLE_COLORS.aim}
        points={[startMarker.point, aimMarker.point]}
      />
      <SystemNumbers labels={RAIL_LABELS} markers={markers} />
      <TablePath points={path} />
      {arrival !== shot.arrival && (
        <TablePath
          color={ROLE_COLORS.arrival}
          points={[rails[1], getArrivalContact(arrival)]}
        />
      )}
      <RailBadges rails={rails} obstacles={[cue]} />
      <Balls balls={[cue]} />
    </TableDiagram>
  );
}
