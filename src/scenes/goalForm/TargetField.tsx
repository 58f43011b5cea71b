import type {ReactElement} from 'react';
import {useField} from 'react-final-form';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {FormTextField} from 'components/TextField';
import {suggestTargets} from 'domain/progress/goals';
import {formatGoalValue} from 'i18n/formatGoalValue';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';
import {
  convertValuesToGoal,
  formatTargetText,
  type GoalValues,
} from './goalValues';

interface Props {
  values: GoalValues;
  currentValue: number | null;
}

/** The target of the chosen metric, beside its current value and with suggestions. */
export function TargetField({values, currentValue}: Props): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {metric} = values;
  const name = `targets.${metric}`;
  const {input, meta} = useField<string>(name);
  const target =
    input.value && meta.valid ? convertValuesToGoal(values).target : null;
  return (
    <Card variant="accent">
      <Row>
        <Stack accessible isFlexible gap="none" align="center">
          <Text tone="secondary">{t('progress.goalForm.current')}</Text>
          <Text variant="heading">
            {formatGoalValue(formatter, metric, currentValue)}
          </Text>
        </Stack>
        <Icon name="arrow-right" color={colors.textSecondary} />
        <Stack accessible isFlexible gap="none" align="center">
          <Text tone="secondary">{t('progress.goalForm.target')}</Text>
          <Text variant="heading" tone="gold">
            {formatGoalValue(formatter, metric, target)}
          </Text>
        </Stack>
      </Row>
      <FormTextField
        name={name}
        label={t(`progress.goalForm.targets.${metric}`)}
        inputMode={metric === 'average' ? 'decimal' : 'numeric'}
      />
      <Row
        isWrapping
        role="group"
        aria-label={t('progress.goalForm.suggestions')}>
        {suggestTargets(metric, currentValue).map(suggestion => (
          <Button
            key={suggestion}
            isCompact
            isFlexible
            variant="secondary"
            label={formatGoalValue(formatter, metric, suggestion)}
            onPress={() =>
              input.onChange(formatTargetText(formatter, metric, suggestion))
            }
          />
        ))}
      </Row>
    </Card>
  );
}
