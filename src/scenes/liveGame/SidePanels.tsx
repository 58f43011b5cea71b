import type {ReactElement} from 'react';
import {Row} from 'components/Stack';
import {getScoreboard, SIDES, type LiveGame} from 'domain/liveGame/liveGame';
import {useTranslation} from 'i18n/useTranslation';
import {SidePanel} from './SidePanel';
import {getBallColor, getSideNames} from './sides';
import {styles} from './styles';

export function SidePanels({game}: {game: LiveGame}): ReactElement {
  const {t} = useTranslation();
  const {scores, activeSide, currentRun} = getScoreboard(game);
  const names = getSideNames(game, t);
  return (
    <Row align="stretch" style={styles.panels}>
      {SIDES.map(side => (
        <SidePanel
          key={side}
          name={names[side]}
          ballColor={getBallColor(game, side)}
          score={scores[side]}
          target={game.targets[side]}
          currentRun={side === activeSide ? currentRun : null}
        />
      ))}
    </Row>
  );
}
