import {useMemo, type ReactElement} from 'react';
import {Pressable} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ShotDiagram} from 'components/ShotDiagram';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {getPuzzle} from 'domain/daily/puzzle';
import type {DailyEntry} from 'domain/records/schemas';
import {useCountdownText} from 'i18n/useCountdownText';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useCardContentWidth} from 'theme/windowSize';

interface Props {
  puzzleDate: string;
  entry: DailyEntry | undefined;
  now: Date;
}

export function DailyCard({puzzleDate, entry, now}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {balls} = useMemo(() => getPuzzle(puzzleDate), [puzzleDate]);
  const countdownText = useCountdownText(puzzleDate, now);
  const diagramWidth = useCardContentWidth();
  const openPuzzle = (): void => navigation.navigate('DailyPosition');
  return (
    // The whole card takes a touch; the button serves screen readers and keyboards.
    <Pressable accessible={false} tabIndex={-1} onPress={openPuzzle}>
      <Card variant={entry ? 'plain' : 'accent'}>
        <Row justify="space-between" isWrapping>
          <Text variant="label" weight="extraBold" role="heading">
            {t('daily.title')}
          </Text>
          <Text variant="caption" tone="secondary">
            {countdownText}
          </Text>
        </Row>
        <ShotDiagram balls={balls} width={diagramWidth} />
        {entry ? (
          <Row justify="space-between" isWrapping>
            <Badge
              tone={entry.correct ? 'success' : 'primary'}
              icon={entry.correct ? 'check-bold' : 'close-thick'}
              label={t(entry.correct ? 'daily.correct' : 'daily.incorrect')}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('home.seeResult')}
              onPress={openPuzzle}
            />
          </Row>
        ) : (
          <Button label={t('home.findShot')} onPress={openPuzzle} />
        )}
      </Card>
    </Pressable>
  );
}
