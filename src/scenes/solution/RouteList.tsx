import type {ReactElement} from 'react';
import {Badge} from 'components/Badge';
import {TouchableCard} from 'components/Card';
import {Row, Stack} from 'components/Stack';
import {StatusBadge, useStatusText} from 'components/StatusBadge';
import {TableThumbnail} from 'components/TableThumbnail';
import {Text} from 'components/Text';
import type {Solution} from 'domain/solver/types';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {useIsTextLarge} from 'theme/textScale';
import {styles} from './styles';
import type {SolutionViewModel} from './useSolutionViewModel';

interface Props {
  viewModel: SolutionViewModel;
  onSelect(solution: Solution): void;
}

export function RouteList({viewModel, onSelect}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatAim, formatRouteName} = useSystemText();
  const isTextLarge = useIsTextLarge();
  const formatStatus = useStatusText();
  const {otherSolutions, request, ballColors, view, kissWarning} = viewModel;
  if (otherSolutions.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs">
      <Text variant="label" weight="extraBold" role="heading">
        {t('solution.otherRoutes')}
      </Text>
      {otherSolutions.map((solution, index) => {
        const name = formatRouteName(solution);
        const aimText = `${t(solution.systemId === 'ballFirst' ? 'shot.thickness' : 'shot.aim')} ${formatAim(solution)}`;
        const isAlternative = solution === kissWarning?.alternative;
        return (
          <TouchableCard
            key={index}
            accessibilityLabel={`${name}, ${aimText}, ${formatStatus(solution)}`}
            onPress={() => onSelect(solution)}
            style={[styles.route, isAlternative && styles.alternativeRoute]}>
            {!isTextLarge && (
              <TableThumbnail
                balls={request.balls}
                ballColors={ballColors}
                shot={solution.shot}
                view={{...view, isVertical: false}}
              />
            )}
            <Stack gap="none" isFlexible>
              <Text variant="label">{name}</Text>
              <Row isWrapping justify="space-between">
                <Text tone="secondary">{aimText}</Text>
                {isAlternative && (
                  <Badge
                    tone="success"
                    icon="check"
                    label={t('solution.kiss.clean')}
                  />
                )}
                <StatusBadge solution={solution} />
              </Row>
            </Stack>
          </TouchableCard>
        );
      })}
    </Stack>
  );
}
