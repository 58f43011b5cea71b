import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableCard} from 'components/Card';
import {CHEVRON, Icon} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectLiveGame} from 'data/liveGame/slice';
import {getScoreboard} from 'domain/liveGame/liveGame';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useIsTextLarge} from 'theme/textScale';
import {colors, radii, spacing} from 'theme/tokens';

/** Starts a live game, or shows the score of the one in progress and resumes it. */
export function LiveGameCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const game = useAppSelector(selectLiveGame);
  const board = game && getScoreboard(game);
  const title = t(board ? 'games.live.resume' : 'games.live.startTitle');
  const description = board
    ? [game.opponent, t('games.live.inning', {inning: board.inning})]
        .filter(Boolean)
        .join(' · ')
    : t('games.live.startMessage');
  const score =
    board && `${board.scores.player.points} : ${board.scores.opponent.points}`;
  return (
    <TouchableCard
      variant={board ? 'accent' : 'plain'}
      accessibilityLabel={[title, description, score]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('LiveGame')}>
      <Row gap="sm">
        {!isTextLarge && (
          <View style={styles.icon}>
            <Icon name="scoreboard-outline" color={colors.accentText} />
          </View>
        )}
        <Stack gap="none" isFlexible>
          <Text variant="label" weight="extraBold">
            {title}
          </Text>
          <Text tone="secondary" numberOfLines={3}>
            {description}
          </Text>
        </Stack>
        {score ? (
          <Text variant="heading" maxScale={1}>
            {score}
          </Text>
        ) : (
          CHEVRON
        )}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  icon: {
    padding: spacing.xs + 2,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
