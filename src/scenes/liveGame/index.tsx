import type {ReactElement} from 'react';
import {useAppSelector} from 'data/hooks';
import {selectLiveGame} from 'data/liveGame/slice';
import {ScoreboardScreen} from './ScoreboardScreen';
import {SetupScreen} from './SetupScreen';

export function LiveGameScene(): ReactElement {
  const game = useAppSelector(selectLiveGame);
  return game ? <ScoreboardScreen game={game} /> : <SetupScreen />;
}
