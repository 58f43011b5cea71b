import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {type LiveGame} from 'domain/liveGame/liveGame';
import {useTranslation} from 'i18n/useTranslation';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {ScoreSheet} from './ScoreSheet';
import {SidePanels} from './SidePanels';
import {getBallColor} from './sides';
import {styles} from './styles';
import {useScoreboardViewModel} from './useScoreboardViewModel';

/** The scoring buttons' height as a fraction of the screen's. */
const BUTTON_HEIGHT_RATIO = 0.15;

export function ScoreboardScreen({game}: {game: LiveGame}): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {board, names, targetText, ...actions} = useScoreboardViewModel(game);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isTargetReached = targetText !== null;
  const activeName = names[board.activeSide];

  const footer = (
    <>
      <Row align="stretch" style={{minHeight: height * BUTTON_HEIGHT_RATIO}}>
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('games.live.endTurn')}
          isDisabled={!board.canEndTurn}
          onPress={actions.endTurn}
          style={styles.turnButton}
        />
        <Touchable
          accessibilityLabel={t('games.live.addPoint', {name: activeName})}
          isDisabled={!board.canAddPoint}
          onPress={actions.addPoint}
          style={[
            styles.pointButton,
            {backgroundColor: getBallColor(game, board.activeSide)},
          ]}>
          <Text variant="display" tone="inverse" maxScale={1}>
            +1
          </Text>
          <Text
            weight="extraBold"
            tone="inverse"
            numberOfLines={1}
            maxScale={1}>
            {activeName}
          </Text>
        </Touchable>
      </Row>
      <Row align="stretch">
        <IconButton
          variant="outlined"
          icon="undo"
          accessibilityLabel={t('common.undo')}
          isDisabled={!board.canUndo}
          onPress={actions.undoAction}
        />
        <Button
          isFlexible
          variant={isTargetReached ? 'primary' : 'secondary'}
          icon="flag-checkered"
          label={t('games.live.finish')}
          isDisabled={!board.canUndo}
          onPress={actions.finishGame}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('games.live.inning', {inning: board.inning})}
      leading="back"
      trailing={
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t('games.live.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      }
      footer={footer}>
      {isTargetReached && (
        <Stack gap="none" role="alert">
          <Text
            variant="title"
            tone="gold"
            align="center"
            maxScale={LIMITED_TEXT_SCALE}>
            {targetText}
          </Text>
          {board.canEndTurn && (
            <Text tone="secondary" align="center" maxScale={LIMITED_TEXT_SCALE}>
              {t('games.live.equalize')}
            </Text>
          )}
        </Stack>
      )}
      <SidePanels game={game} />
      <ScoreSheet game={game} inning={board.inning} names={names} />
      {isDiscarding && (
        <ConfirmSheet
          title={t('games.live.discardTitle')}
          message={t('games.live.discardMessage')}
          confirmLabel={t('games.live.discard')}
          cancelLabel={t('games.live.keepPlaying')}
          onConfirm={actions.discardGame}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
