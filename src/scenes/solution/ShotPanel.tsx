import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ShotDiagram} from 'components/ShotDiagram';
import {PlaybackButton} from 'components/ShotDiagram/PlaybackButton';
import {usePlayback} from 'components/ShotDiagram/usePlayback';
import {Row, Stack} from 'components/Stack';
import {SpeedTile, TipTile} from 'components/StrokeTiles';
import {KissMark} from 'components/TableDiagram/KissMark';
import {getAspectRatio} from 'components/TableDiagram/projection';
import {TablePath} from 'components/TableDiagram/TablePath';
import {getPolyline} from 'domain/physics/trajectory';
import {clampToRange} from 'domain/table/numbers';
import {useContentWidth, useIsTablet} from 'theme/windowSize';
import {useTextScale} from 'theme/textScale';
import {colors, spacing} from 'theme/tokens';
import {ChanceTile} from './ChanceTile';
import {MIN_TILE_WIDTH, styles} from './styles';
import type {SolutionViewModel} from './useSolutionViewModel';

/** The header, headline and footer, which share the first screenful with the table. */
const RESERVED_HEIGHT = 290;
const MIN_TABLE_WIDTH = 186;
/** From this text scale, a phone's tiles go below the table. */
const STACKED_TEXT_SCALE = 1.2;

/** The diagram with the make chance, tip, speed and playback beside it. */
export function ShotPanel({
  viewModel,
}: {
  viewModel: SolutionViewModel;
}): ReactElement {
  const {request, solution, ballColors, view, kissWarning} = viewModel;
  const shot = solution?.shot;
  const playback = usePlayback(shot);
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isTablet = useIsTablet();
  const isStacked = useTextScale() >= STACKED_TEXT_SCALE && !isTablet;
  const contentWidth = useContentWidth();
  const tableWidth = clampToRange(
    (height - insets.top - insets.bottom - RESERVED_HEIGHT) *
      getAspectRatio(view),
    {
      min: MIN_TABLE_WIDTH,
      max: contentWidth - (isStacked ? 0 : MIN_TILE_WIDTH + spacing.xs),
    },
  );
  const avoidedShot =
    kissWarning?.solution === solution ? null : kissWarning?.solution.shot;

  const diagram = (
    <ShotDiagram
      balls={request.balls}
      ballColors={ballColors}
      shot={shot}
      markers={solution?.markers}
      playback={playback}
      view={view}
      width={tableWidth}>
      {avoidedShot?.kiss && (
        <>
          <TablePath
            isSecondary
            color={colors.warning}
            points={getPolyline(
              avoidedShot.recording,
              0,
              avoidedShot.kiss.time,
            )}
          />
          <KissMark point={avoidedShot.kiss.point} />
        </>
      )}
    </ShotDiagram>
  );
  if (!solution || !shot) {
    return (
      <Stack align={isStacked || viewModel.result ? 'center' : 'flex-start'}>
        <Stack>{diagram}</Stack>
      </Stack>
    );
  }
  const tiles = [
    <ChanceTile key="chance" solution={solution} />,
    <TipTile key="tip" tip={shot.plan.setting} color={ballColors[0]} />,
    <SpeedTile
      key="speed"
      speedLevel={shot.plan.setting.speedLevel}
      table={request.table}
    />,
  ];
  const playbackButton = (
    <PlaybackButton playback={playback} style={styles.playbackButton} />
  );
  return isStacked ? (
    <Stack gap="xs">
      {diagram}
      {playbackButton}
      <Row align="stretch">
        {tiles.map(tile => (
          <Stack key={tile.key} isFlexible>
            {tile}
          </Stack>
        ))}
      </Row>
    </Stack>
  ) : (
    <Row align="stretch">
      <Stack>{diagram}</Stack>
      <Stack gap="xs" isFlexible>
        {tiles}
        {playbackButton}
      </Stack>
    </Row>
  );
}
