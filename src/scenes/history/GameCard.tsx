import {memo, type ReactElement} from 'react';
import {TouchableCard} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {getAverage} from 'domain/progress/average';
import type {Game} from 'domain/records/schemas';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useIsTextLarge} from 'theme/textScale';
import {colors, sizes} from 'theme/tokens';
import {listDrillNames} from './search';
import {styles} from './styles';

export const GameCard = memo(function GameCard({
  game,
}: {
  game: Game;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatAverage, formatDate} = useFormatter();
  const isTextLarge = useIsTextLarge();
  const {opponent, points, opponentPoints, innings, highRun} = game;
  const title = opponent
    ? t('history.versus', {opponent})
    : t('history.untitledGame');
  const average = formatAverage(getAverage(points, innings));
  const averageText = t('games.averageValue', {average});
  const score = [
    opponentPoints === null
      ? t('games.pointCount', {count: points})
      : `${points} : ${opponentPoints}`,
    t('games.inningCount', {count: innings}),
  ].join(' · ');
  const highRunText =
    highRun === null ? '' : t('games.highRunValue', {highRun});
  const drills = listDrillNames(game.linkedDrillIds, t).join(' · ');
  const date = formatDate(game.date);
  return (
    <TouchableCard
      accessibilityLabel={[title, date, score, averageText, highRunText, drills]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('GameForm', {gameId: game.id})}
      style={styles.card}>
      {isTextLarge ? (
        <Stack gap="none">
          <Text variant="label" weight="extraBold" numberOfLines={2}>
            {title}
          </Text>
          <Text weight="bold">{averageText}</Text>
          <Text tone="secondary">
            {[date, score, highRunText].filter(Boolean).join('\n')}
          </Text>
        </Stack>
      ) : (
        <Row gap="sm">
          <Stack gap="none" align="center" style={styles.dateTile}>
            <Text variant="title" weight="black">
              {Number(game.date.slice(-2))}
            </Text>
            <Text variant="caption" tone="secondary">
              {formatDate(game.date, 'weekday')}
            </Text>
          </Stack>
          <Stack gap="none" isFlexible>
            <Text variant="label" weight="extraBold" numberOfLines={1}>
              {title}
            </Text>
            <Text tone="secondary">{score}</Text>
          </Stack>
          <Stack gap="none" align="flex-end">
            <Text variant="title" weight="black">
              {average}
            </Text>
            {highRunText !== '' && (
              <Text variant="caption" tone="secondary">
                {highRunText}
              </Text>
            )}
          </Stack>
        </Row>
      )}
      {drills !== '' && (
        <Row>
          <Icon
            name="link-variant"
            size={sizes.smallIcon}
            color={colors.info}
          />
          <Text
            variant="caption"
            tone="info"
            numberOfLines={2}
            style={styles.flexibleText}>
            {drills}
          </Text>
        </Row>
      )}
    </TouchableCard>
  );
});
