import type {ReactElement} from 'react';
import {ShotDiagram} from 'components/ShotDiagram';
import {Row, Stack} from 'components/Stack';
import {
  ROLE_COLORS,
  SystemNumbers,
} from 'components/TableDiagram/SystemNumbers';
import {TableGestures} from 'components/TableDiagram/TableGestures';
import {TablePath} from 'components/TableDiagram/TablePath';
import {Text} from 'components/Text';
import {getAimLine} from 'domain/daily/aimLine';
import {listRailLabels} from 'domain/systems/railNumbers';
import {SYSTEMS} from 'domain/systems/registry';
import type {Aim} from 'domain/systems/types';
import type {BallLayout, Point} from 'domain/table/coordinates';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';

interface Props {
  balls: BallLayout;
  aim: Aim | undefined;
  onTouch(point: Point): void;
}

/** Names the colours of the rail numbers. */
function Legend({systemId}: Pick<Aim, 'systemId'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="md" justify="center" isWrapping aria-hidden>
      {(['start', 'aim', 'arrival'] as const).map(role => (
        <Text
          key={role}
          variant="caption"
          weight="extraBold"
          style={{color: ROLE_COLORS[role]}}>
          {t(
            `lessons.legend.${role === 'arrival' && systemId === 'reverse' ? 'secondRail' : role}`,
          )}
        </Text>
      ))}
    </Row>
  );
}

/** The position with the line of aim and the system's numbers, but no path. */
export function AimDiagram({balls, aim, onTouch}: Props): ReactElement {
  const line = aim && getAimLine(balls, aim);
  return (
    <Stack gap="xxs">
      <ShotDiagram
        balls={balls}
        overlay={aim && <TableGestures onTap={onTouch} onDrag={onTouch} />}>
        {line && <TablePath points={line.points} color={colors.gold} />}
        {aim && aim.systemId !== 'ballFirst' && (
          <SystemNumbers
            labels={listRailLabels(aim.systemId, aim.orientation)}
            markers={line?.markers}
          />
        )}
      </ShotDiagram>
      {aim && SYSTEMS[aim.systemId].family === 'railFirst' && (
        <Legend systemId={aim.systemId} />
      )}
    </Stack>
  );
}
