import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectSettings} from 'data/settings/slice';
import type {Solution} from 'domain/solver/types';
import {usePathText} from 'i18n/usePathText';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {AssumptionsPanel} from './AssumptionsPanel';
import {PathDescription} from './PathDescription';
import {useExplanation} from './useExplanation';
import type {SolutionViewModel} from './useSolutionViewModel';

interface Props {
  viewModel: SolutionViewModel;
  solution: Solution;
}

/** Why the shot works, and the ways to examine it further. */
export function SolutionDetails({
  viewModel: {view, ballColors},
  solution,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isPathSpoken} = useAppSelector(selectSettings);
  const {describePath} = usePathText(view, ballColors);
  const explanation = useExplanation(solution, ballColors);
  const {shot} = solution;
  return (
    <>
      {explanation !== '' && <Text>{explanation}</Text>}
      {shot && isPathSpoken && (
        <PathDescription sentences={describePath(shot)} />
      )}
      {shot && (
        <Button
          variant="secondary"
          icon="tune-variant"
          label={t('solution.whatIf.open')}
          onPress={() => navigation.navigate('WhatIf', {plan: shot.plan})}
        />
      )}
      <AssumptionsPanel systemId={solution.systemId} />
    </>
  );
}
