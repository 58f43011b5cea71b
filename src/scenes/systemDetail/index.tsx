import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Deferred} from 'components/Deferred';
import {DrillCard} from 'components/DrillCard';
import {Icon} from 'components/Icon';
import {Screen} from 'components/Screen';
import {Row, Stack} from 'components/Stack';
import {StrokeTiles} from 'components/StrokeTiles';
import {SystemSources} from 'components/SystemSources';
import {Text} from 'components/Text';
import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {listSetDrills} from 'domain/drills/catalogue';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import {colors} from 'theme/tokens';
import {ExampleDiagram} from './ExampleDiagram';
import {StepList} from './StepList';
import {useLessonText} from './useLessonText';
import {useSystemDetailViewModel} from './useSystemDetailViewModel';

/** The lesson offers the easiest drills of its system's set. */
const DRILL_COUNT = 2;

export function SystemDetailScene({
  route,
}: StackSceneProps<'SystemDetail'>): ReactElement {
  const {systemId} = route.params;
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatFormula, formatRange} = useSystemText();
  const model = useSystemDetailViewModel(systemId);
  const {solution} = model;
  const lesson = useLessonText(solution);
  return (
    <Screen
      title={t(`common.systems.${systemId}`)}
      leading="back"
      footer={
        <Button
          icon="target"
          label={t('lessons.tryIt')}
          onPress={model.openExample}
        />
      }>
      <Text variant="label" weight="regular">
        {t(`lessons.${systemId}.summary`)}
      </Text>
      <ExampleDiagram model={model} />

      <Card variant="accent" title={t('lessons.sections.formula')}>
        <Text variant="title">{formatFormula(systemId)}</Text>
        <Stack gap="none">
          <Text variant="caption" tone="secondary">
            {t('lessons.example')}
          </Text>
          <Text variant="title" tone="gold">
            {lesson.workedExample}
          </Text>
        </Stack>
        {solution.fineAim !== null && (
          <Text tone="secondary">
            {t('lessons.fineAim', {
              aim: formatRailNumber(formatter, {value: solution.fineAim}),
            })}
          </Text>
        )}
      </Card>

      <Card title={t('lessons.sections.steps')}>
        <StepList steps={lesson.steps} />
      </Card>

      <Deferred>
        <Card title={t('lessons.sections.whenToUse')}>
          <Text tone="secondary">{t(`lessons.${systemId}.whenToUse`)}</Text>
          <Stack gap="none">
            <Text variant="caption" tone="secondary">
              {t('systems.range')}
            </Text>
            <Text weight="bold">{formatRange(systemId)}</Text>
          </Stack>
        </Card>

        <Card title={t('lessons.sections.stroke')}>
          <Text tone="secondary">{lesson.strokeAdvice}</Text>
          {lesson.standardStroke && (
            <Text weight="bold">{lesson.standardStroke}</Text>
          )}
          <Stack gap="xxs">
            <Text variant="caption" tone="secondary">
              {t('lessons.example')}
            </Text>
            <StrokeTiles
              shot={solution.shot}
              table={STANDARD_TABLE}
              ballColors={model.ballColors}
            />
          </Stack>
        </Card>

        <Card title={t('lessons.sections.mistakes')}>
          {lesson.mistakes.map(({title, remedy}) => (
            <Row key={title} align="flex-start">
              <Icon
                name="close-circle-outline"
                size={20}
                color={colors.accentText}
              />
              <Stack gap="none" isFlexible>
                <Text weight="extraBold">{title}</Text>
                <Text tone="secondary">{remedy}</Text>
              </Stack>
            </Row>
          ))}
        </Card>

        <Stack gap="xs">
          <Text variant="title" role="heading">
            {t('lessons.sections.drills')}
          </Text>
          {listSetDrills(systemId)
            .slice(0, DRILL_COUNT)
            .map(drill => (
              <DrillCard key={drill.id} drill={drill} />
            ))}
        </Stack>

        <Card title={t('systems.source')}>
          <SystemSources systemId={systemId} />
        </Card>
      </Deferred>
    </Screen>
  );
}
