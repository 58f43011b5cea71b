import {memo, type ReactElement} from 'react';
import {TableDiagram} from 'components/TableDiagram';
import {Balls} from 'components/TableDiagram/Balls';
import {ShotPaths} from 'components/TableDiagram/ShotPaths';
import type {Shot} from 'domain/solver/types';
import type {BallColors} from 'domain/table/ballColors';
import type {BallLayout} from 'domain/table/coordinates';
import type {TableView} from 'domain/table/tableView';

interface Props {
  balls: BallLayout;
  ballColors?: BallColors;
  shot?: Shot | null;
  view?: TableView;
  width?: number;
}

/** A small decorative diagram for a list row or card. */
export const TableThumbnail = memo(function TableThumbnail({
  balls,
  ballColors,
  shot,
  view,
  width = 96,
}: Props): ReactElement {
  return (
    <TableDiagram accessibilityLabel={null} view={view} width={width}>
      {shot && <ShotPaths shot={shot} isSimplified />}
      <Balls balls={balls} ballColors={ballColors} />
    </TableDiagram>
  );
});
