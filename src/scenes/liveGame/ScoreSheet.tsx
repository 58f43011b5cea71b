import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {
  listRuns,
  SIDES,
  type LiveGame,
  type Side,
} from 'domain/liveGame/liveGame';
import {useTranslation} from 'i18n/useTranslation';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {getBallColor} from './sides';
import {styles} from './styles';

const COLUMN_COUNT = 8;

interface Props {
  game: LiveGame;
  inning: number;
  names: Record<Side, string>;
}

/** The points of each side in the latest innings. */
export function ScoreSheet({game, inning, names}: Props): ReactElement {
  const {t} = useTranslation();
  const startIndex = Math.max(0, inning - COLUMN_COUNT);
  const indices = Array.from(
    {length: COLUMN_COUNT},
    (_, offset) => startIndex + offset,
  );
  const cellProps = {
    align: 'center',
    maxScale: LIMITED_TEXT_SCALE,
    style: styles.sheetCell,
  } as const;
  return (
    <Card>
      <Stack gap="none">
        <Row gap="none" aria-hidden>
          <View style={styles.sheetLeading} />
          {indices.map(index => (
            <Text key={index} {...cellProps} variant="caption" tone="secondary">
              {index + 1}
            </Text>
          ))}
        </Row>
        {SIDES.map(side => {
          const runs = listRuns(game, side);
          const backgroundColor = getBallColor(game, side);
          return (
            <Row
              key={side}
              gap="none"
              accessible
              role="group"
              aria-label={[
                t('games.live.scoreSheet'),
                names[side],
                ...runs.slice(startIndex),
              ].join(', ')}>
              <View style={styles.sheetLeading}>
                <View style={[styles.sheetBall, {backgroundColor}]} />
              </View>
              {indices.map(index => (
                <Text
                  key={index}
                  {...cellProps}
                  variant="label"
                  weight={runs[index] ? 'black' : 'regular'}
                  tone={runs[index] ? 'primary' : 'secondary'}>
                  {runs[index] ?? '·'}
                </Text>
              ))}
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}
