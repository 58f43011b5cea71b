import {useMemo, type ReactElement} from 'react';
import {Row, Stack} from 'components/Stack';
import {TableDiagram} from 'components/TableDiagram';
import {Balls} from 'components/TableDiagram/Balls';
import {createProjection} from 'components/TableDiagram/projection';
import {SystemNumbers} from 'components/TableDiagram/SystemNumbers';
import {TableGestures} from 'components/TableDiagram/TableGestures';
import {Text} from 'components/Text';
import {listMarkers, listRailLabels} from 'domain/systems/railNumbers';
import {readSystem} from 'domain/systems/readSystem';
import type {SystemId} from 'domain/systems/systemIds';
import type {SystemReading} from 'domain/systems/types';
import type {BallColors} from 'domain/table/ballColors';
import {useChangeAnnouncement} from 'hooks/useAnnouncement';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {usePathText} from 'i18n/usePathText';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {DragLoupe} from './DragLoupe';
import {SelectionGuides} from './SelectionGuides';
import {styles} from './styles';
import {useBallDrag} from './useBallDrag';
import type {BallPlacement} from './useBallPlacement';

interface Props {
  placement: BallPlacement;
  ballColors: BallColors;
  systemId: SystemId | null;
  isNudging: boolean;
  tableWidth: number;
  tools: ReactElement;
}

function ReadingText({reading}: {reading: SystemReading | undefined}): string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatArithmetic} = useSystemText();
  if (!reading?.isInRange) {
    return t('solution.statuses.outOfRange');
  }
  return reading.kind === 'diamond'
    ? formatArithmetic(reading)
    : `${t('shot.aim')} ${formatRailNumber(formatter, reading.aim)}`;
}

/** The table with its draggable balls, and the numbers that follow a drag. */
export function TableEditor({
  placement,
  ballColors,
  systemId,
  isNudging,
  tableWidth,
  tools,
}: Props): ReactElement {
  const {view, selectedIndex} = placement;
  const {describeBall, describeLayout, describePoint} = usePathText(
    view,
    ballColors,
  );
  useChangeAnnouncement(describeBall(placement.balls, selectedIndex));
  const {scale, height} = createProjection(view, tableWidth, false);
  const {displayedBalls, isDragging, gestureProps} = useBallDrag(
    placement,
    scale,
  );
  const selectedBall = displayedBalls[selectedIndex];
  const railSystemId = systemId === 'ballFirst' ? null : systemId;
  const reading = useMemo(
    () =>
      railSystemId ? readSystem(displayedBalls, railSystemId).at(0) : undefined,
    [displayedBalls, railSystemId],
  );
  const balls = <Balls balls={displayedBalls} ballColors={ballColors} />;

  return (
    <Stack gap="xxs" style={styles.editor}>
      <Row align="stretch" justify="center" style={{height}}>
        <TableDiagram
          accessibilityLabel={describeLayout(placement.balls)}
          view={view}
          width={tableWidth}
          overlay={
            <>
              <TableGestures {...gestureProps} />
              {isDragging && <DragLoupe ball={selectedBall}>{balls}</DragLoupe>}
            </>
          }>
          <SelectionGuides ball={selectedBall} />
          {reading && (
            <SystemNumbers
              labels={listRailLabels(
                reading.aim.systemId,
                reading.aim.orientation,
              )}
              markers={reading.isInRange ? listMarkers(reading) : []}
            />
          )}
          {balls}
        </TableDiagram>
        {tools}
      </Row>
      <Text
        variant="caption"
        align="center"
        tone="secondary"
        maxScale={LIMITED_TEXT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {railSystemId && !isNudging ? (
          <Text
            variant="caption"
            weight="extraBold"
            tone="gold"
            maxScale={LIMITED_TEXT_SCALE}>
            <ReadingText reading={reading} />
          </Text>
        ) : (
          describePoint(selectedBall, 2)
        )}
      </Text>
    </Stack>
  );
}
