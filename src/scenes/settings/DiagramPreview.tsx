import {useState, type ReactElement} from 'react';
import {ShotDiagram} from 'components/ShotDiagram';
import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {DRILLS} from 'domain/drills/catalogue';
import {playShot} from 'domain/solver/playShot';
import {useCardContentWidth} from 'theme/windowSize';

const {balls, plan} = DRILLS[0];

/** An example shot, drawn with the current contrast setting. */
export function DiagramPreview(): ReactElement {
  const [shot] = useState(() => playShot(balls, STANDARD_TABLE, plan));
  const width = useCardContentWidth();
  return <ShotDiagram balls={balls} shot={shot} width={width} />;
}
