import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Stack';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useTextScale} from 'theme/textScale';
import {LogAttemptSheet} from './LogAttemptSheet';
import {SavePositionButton} from './SavePositionButton';
import type {SolutionViewModel} from './useSolutionViewModel';

/** The screen width in points that two labelled buttons need at normal text size. */
const MIN_LABELLED_WIDTH = 310;

export function SolutionActions({
  viewModel: {request, result, solution},
}: {
  viewModel: SolutionViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isLogging, setIsLogging] = useState(false);
  const hasRoomForLabels =
    useWindowDimensions().width / useTextScale() >= MIN_LABELLED_WIDTH;
  const systemId = result ? solution?.systemId : undefined;
  const compareProps = {
    accessibilityLabel: t('solution.compare.title'),
    isDisabled: !systemId,
    onPress: () => systemId && navigation.navigate('Compare', {systemId}),
  };
  const chosenSystemId = solution === result?.selected ? undefined : systemId;
  return (
    <Row align="stretch">
      {hasRoomForLabels ? (
        <Button
          {...compareProps}
          isFlexible
          variant="secondary"
          label={compareProps.accessibilityLabel}
        />
      ) : (
        <IconButton
          {...compareProps}
          variant="outlined"
          icon="format-list-numbered"
        />
      )}
      <SavePositionButton
        systemId={chosenSystemId ?? request.systemId ?? null}
      />
      <Button
        isFlexible
        label={t('solution.log.title')}
        isDisabled={!systemId}
        onPress={() => setIsLogging(true)}
      />
      {isLogging && systemId && (
        <LogAttemptSheet
          systemId={systemId}
          onDismiss={() => setIsLogging(false)}
        />
      )}
    </Row>
  );
}
