import {useRef, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import {AimHeadline} from './AimHeadline';
import {RouteList} from './RouteList';
import {ShotPanel} from './ShotPanel';
import {SolutionActions} from './SolutionActions';
import {SolutionDetails} from './SolutionDetails';
import {SolutionNotices} from './SolutionNotices';
import {styles} from './styles';
import {useSolutionViewModel} from './useSolutionViewModel';

export function SolutionScene(
  props: StackSceneProps<'Solution'>,
): ReactElement {
  const {t} = useTranslation();
  const {navigation} = props;
  const viewModel = useSolutionViewModel(props);
  const {result, solution, ballColors} = viewModel;
  const finalSolution = result && solution;
  const scrollRef = useRef<ScrollView>(null);
  useKeepAwake();

  return (
    <Screen
      title={t(
        finalSolution
          ? `common.systems.${finalSolution.systemId}`
          : 'solution.solvingTitle',
      )}
      leading="back"
      trailing={
        finalSolution && (
          <IconButton
            icon="school-outline"
            accessibilityLabel={t('solution.openLesson')}
            onPress={() =>
              navigation.navigate('SystemDetail', {
                systemId: finalSolution.systemId,
              })
            }
          />
        )
      }
      scrollRef={scrollRef}
      footer={<SolutionActions viewModel={viewModel} />}>
      {result && <SolutionNotices viewModel={viewModel} />}
      {!result && (
        <Row gap="sm" style={styles.solving}>
          <ActivityIndicator aria-label={t('solution.solvingTitle')} />
          <Text tone="secondary" style={styles.headlineDetails}>
            {t(solution ? 'solution.refining' : 'solution.solving')}
          </Text>
        </Row>
      )}
      {finalSolution && finalSolution.aim !== null && (
        <AimHeadline solution={finalSolution} ballColors={ballColors} />
      )}
      <ShotPanel viewModel={viewModel} />
      {finalSolution && (
        <SolutionDetails viewModel={viewModel} solution={finalSolution} />
      )}
      <RouteList
        viewModel={viewModel}
        onSelect={route => {
          viewModel.showSolution(route);
          scrollRef.current?.scrollTo({y: 0, animated: false});
        }}
      />
    </Screen>
  );
}
