import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {PinnedDiagram} from 'components/PinnedDiagram';
import {Screen} from 'components/Screen';
import {ShotDiagram} from 'components/ShotDiagram';
import {Text} from 'components/Text';
import {
  selectEditorBallColors,
  selectEditorView,
  selectSolveRequest,
} from 'data/editor/selectors';
import {useAppSelector} from 'data/hooks';
import {listSolutions} from 'domain/solver/listSolutions';
import {useSolve} from 'hooks/useSolve';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import {useTextScale} from 'theme/textScale';
import {CompareRow, NUMBER_COLUMNS} from './CompareRow';
import {styles} from './styles';

/** The screen width in points that five columns need at normal text size. */
const MIN_COLUMNS_WIDTH = 350;

function ColumnHeaders(): ReactElement {
  const {t} = useTranslation();
  const textProps = {variant: 'caption', tone: 'secondary'} as const;
  return (
    <View aria-hidden style={styles.row}>
      <Text {...textProps} style={styles.nameCell}>
        {t('common.system')}
      </Text>
      {NUMBER_COLUMNS.map(column => (
        <Text key={column} {...textProps} style={styles.numberCell}>
          {t(`solution.compare.${column}`)}
        </Text>
      ))}
      <Text {...textProps} align="right" style={styles.statusCell}>
        {t('solution.compare.chance')}
      </Text>
    </View>
  );
}

export function CompareScene({
  navigation,
  route,
}: StackSceneProps<'Compare'>): ReactElement {
  const {t} = useTranslation();
  const request = useAppSelector(selectSolveRequest);
  const ballColors = useAppSelector(selectEditorBallColors);
  const view = useAppSelector(selectEditorView);
  const {result} = useSolve(request);
  const [systemId, setSystemId] = useState(route.params.systemId);
  const selected = result?.ranking.find(
    solution => solution.systemId === systemId,
  );
  const isStacked =
    useWindowDimensions().width / useTextScale() < MIN_COLUMNS_WIDTH;

  return (
    <Screen
      title={t('solution.compare.title')}
      leading="back"
      trailing={
        <IconButton
          icon="school-outline"
          accessibilityLabel={t('solution.openLesson')}
          onPress={() => navigation.navigate('SystemDetail', {systemId})}
        />
      }
      isScrollable={false}
      footer={
        result &&
        selected && (
          <Button
            label={t('solution.compare.use', {
              name: t(`common.systems.${systemId}`),
            })}
            onPress={() =>
              navigation.popTo('Solution', {
                solutionIndex: listSolutions(result).indexOf(selected),
              })
            }
          />
        )
      }>
      <PinnedDiagram
        diagram={
          <ShotDiagram
            balls={request.balls}
            ballColors={ballColors}
            shot={selected?.shot}
            markers={selected?.markers}
            view={{...view, isVertical: false}}
          />
        }>
        {result ? (
          <Card
            role="radiogroup"
            aria-label={t('common.system')}
            style={styles.table}>
            {!isStacked && <ColumnHeaders />}
            {result.ranking.map(solution => (
              <CompareRow
                key={solution.systemId}
                solution={solution}
                isSelected={solution === selected}
                isStacked={isStacked}
                onPress={() => setSystemId(solution.systemId)}
              />
            ))}
          </Card>
        ) : (
          <ActivityIndicator aria-label={t('solution.solvingTitle')} />
        )}
        <Text variant="caption" tone="secondary">
          {t('solution.compare.legend')}
        </Text>
      </PinnedDiagram>
    </Screen>
  );
}
