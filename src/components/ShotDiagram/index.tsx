import type {ReactElement} from 'react';
import {TableDiagram, type TableDiagramProps} from 'components/TableDiagram';
import {Balls} from 'components/TableDiagram/Balls';
import {ShotPaths} from 'components/TableDiagram/ShotPaths';
import {SystemNumbers} from 'components/TableDiagram/SystemNumbers';
import {TablePath} from 'components/TableDiagram/TablePath';
import type {Shot} from 'domain/solver/types';
import {listRailLabels, type RailNumber} from 'domain/systems/railNumbers';
import {DEFAULT_BALL_COLORS, type BallColors} from 'domain/table/ballColors';
import type {BallLayout, Point} from 'domain/table/coordinates';
import {HORIZONTAL_VIEW} from 'domain/table/tableView';
import {usePathText} from 'i18n/usePathText';
import {useContentWidth} from 'theme/windowSize';
import {colors} from 'theme/tokens';
import {MovingBalls} from './MovingBalls';
import type {Playback} from './usePlayback';

interface Props extends Omit<
  TableDiagramProps,
  'accessibilityLabel' | 'width'
> {
  /** Defaults to the width of the screen's content. */
  width?: number;
  balls: BallLayout;
  ballColors?: BallColors;
  shot?: Shot | null;
  /** A formula's markers. The aim marker always shows the aim of `shot`. */
  markers?: readonly RailNumber[];
  /** Where the aim's number is drawn. Defaults to the aim point. */
  aimTagPoint?: Point;
  playback?: Playback;
}

function listShotMarkers(
  shot: Shot | null | undefined,
  markers: readonly RailNumber[],
  aimTagPoint: Point | undefined,
): readonly RailNumber[] {
  if (!shot?.aimPoint) {
    return markers;
  }
  return [
    ...markers.filter(({role}) => role !== 'aim'),
    {
      role: 'aim',
      value: shot.displayedAim,
      point: aimTagPoint ?? shot.aimPoint,
      isFactor: false,
    },
  ];
}

/** A position with its shot, the system's numbers and a spoken description. */
export function ShotDiagram({
  balls,
  ballColors = DEFAULT_BALL_COLORS,
  shot,
  markers = [],
  aimTagPoint,
  playback,
  view = HORIZONTAL_VIEW,
  width,
  children,
  overlay,
}: Props): ReactElement {
  const {describeLayout, describePath} = usePathText(view, ballColors);
  const contentWidth = useContentWidth();
  const aim = shot?.plan.aim;
  const movingBalls = shot && playback?.isPlaying && (
    <MovingBalls shot={shot} ballColors={ballColors} time={playback.time} />
  );
  const numbers = {
    labels:
      aim && aim.systemId !== 'ballFirst'
        ? listRailLabels(aim.systemId, aim.orientation)
        : [],
    markers: listShotMarkers(shot, markers, aimTagPoint),
  };
  const startMarker = markers.find(({role}) => role === 'start');
  return (
    <TableDiagram
      accessibilityLabel={[
        describeLayout(balls),
        ...(shot ? describePath(shot) : []),
      ].join(' ')}
      view={view}
      width={width ?? contentWidth}
      overlay={
        <>
          {movingBalls}
          {overlay}
        </>
      }>
      {shot?.aimPoint && (
        <TablePath
          isSecondary
          color={colors.gold}
          points={[startMarker?.point ?? balls[0], balls[0], shot.aimPoint]}
        />
      )}
      <SystemNumbers {...numbers} />
      {children}
      {shot && (
        <ShotPaths shot={shot} numbers={numbers} ballColors={ballColors} />
      )}
      {!movingBalls && <Balls balls={balls} ballColors={ballColors} />}
    </TableDiagram>
  );
}
