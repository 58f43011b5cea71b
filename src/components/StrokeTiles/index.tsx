import {useMemo, type ReactElement} from 'react';
import {Row, Stack} from 'components/Stack';
import type {ResolvedTable} from 'domain/calibration/resolveTable';
import type {Shot} from 'domain/solver/types';
import {countLagRails, type TipPosition} from 'domain/systems/strokeSetting';
import {
  DEFAULT_BALL_COLORS,
  type BallColor,
  type BallColors,
} from 'domain/table/ballColors';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useStrokeText} from 'i18n/useStrokeText';
import {useTranslation} from 'i18n/useTranslation';
import {SpeedBars} from './SpeedBars';
import {ThicknessPicture} from './ThicknessPicture';
import {Tile, TileNumber, useTileScale} from './Tile';
import {TipPicture} from './TipPicture';

export function TipTile({
  tip,
  color,
}: {
  tip: TipPosition;
  color?: BallColor;
}): ReactElement {
  const {t} = useTranslation();
  const {listTipParts, formatClockPosition} = useStrokeText();
  const scale = useTileScale();
  return (
    <Tile
      title={t('shot.tip.title')}
      lines={listTipParts(tip)}
      note={formatClockPosition(tip)}>
      <TipPicture tip={tip} color={color} size={56 * scale} />
    </Tile>
  );
}

export function SpeedTile({
  speedLevel,
  table,
}: {
  speedLevel: number;
  table: ResolvedTable;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {formatSpeed} = useStrokeText();
  const lagRailCount = useMemo(
    () => countLagRails(speedLevel, table.constants),
    [speedLevel, table],
  );
  return (
    <Tile
      title={t('shot.speed.title')}
      lines={[formatSpeed(speedLevel)]}
      note={t('shot.speed.lag', {rails: formatNumber(lagRailCount)})}>
      <SpeedBars speedLevel={speedLevel} />
    </Tile>
  );
}

function AimTile({
  shot,
  ballColors,
}: {
  shot: Shot;
  ballColors: BallColors;
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatEighths} = useStrokeText();
  const scale = useTileScale();
  const {hit, plan} = shot;
  if (hit && plan.aim.systemId === 'ballFirst') {
    return (
      <Tile
        title={t('shot.thickness')}
        lines={[
          `${formatter.formatNumber(hit.thickness, 2)} · ${formatEighths(hit)}`,
        ]}
        note={t(`shot.hitSides.${hit.side}`)}>
        <ThicknessPicture
          hit={hit}
          cueColor={ballColors[0]}
          targetColor={ballColors[plan.aim.ballIndex]}
          height={44 * scale}
        />
      </Tile>
    );
  }
  const aimText = formatRailNumber(formatter, {value: shot.displayedAim});
  return (
    <Tile
      title={t('shot.aim')}
      valueText={aimText}
      lines={[]}
      note={t('shot.throughDiamond')}>
      <TileNumber tone="gold" text={aimText} />
    </Tile>
  );
}

interface Props {
  shot: Shot;
  table: ResolvedTable;
  ballColors?: BallColors;
}

/** The aim, tip and speed of a shot, side by side. */
export function StrokeTiles({
  shot,
  table,
  ballColors = DEFAULT_BALL_COLORS,
}: Props): ReactElement {
  const {setting} = shot.plan;
  return (
    <Row align="stretch">
      <Stack isFlexible>
        <AimTile shot={shot} ballColors={ballColors} />
      </Stack>
      <Stack isFlexible>
        <TipTile tip={setting} color={ballColors[0]} />
      </Stack>
      <Stack isFlexible>
        <SpeedTile speedLevel={setting.speedLevel} table={table} />
      </Stack>
    </Row>
  );
}
