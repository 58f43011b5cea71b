import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {Form, useField} from 'react-final-form';
import {Card} from 'components/Card';
import {FormDateField} from 'components/DateField';
import {Field} from 'components/Field';
import {FormScreen} from 'components/FormScreen';
import {OptionRow} from 'components/OptionRow';
import {SegmentedControl} from 'components/SegmentedControl';
import {goalSchema, type Goal} from 'domain/records/schemas';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import {TargetField} from './TargetField';
import {useGoalFormViewModel} from './useGoalFormViewModel';

function MetricField(): ReactElement {
  const {t} = useTranslation();
  const {input} = useField<Goal['metric']>('metric');
  const label = t('progress.goalForm.metric');
  return (
    <Field label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        options={goalSchema.shape.metric.options.map(value => ({
          value,
          label: t(`progress.goalForm.metrics.${value}`),
        }))}
        value={input.value}
        onChange={input.onChange}
      />
    </Field>
  );
}

function SystemField(): ReactElement {
  const {t} = useTranslation();
  const {input} = useField<SystemId>('systemId');
  return (
    <Card>
      <OptionRow
        icon="rhombus-outline"
        title={t('common.system')}
        options={SYSTEM_IDS.map(value => ({
          value,
          label: t(`common.systems.${value}`),
        }))}
        value={input.value}
        onChange={input.onChange}
      />
    </Card>
  );
}

export function GoalFormScene({
  route,
}: StackSceneProps<'GoalForm'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useGoalFormViewModel(route.params?.goalId);
  return (
    <Form
      initialValues={viewModel.initialValues}
      validate={viewModel.validateGoal}
      onSubmit={viewModel.saveGoal}>
      {({values}) => (
        <FormScreen
          title={t(
            viewModel.deletion
              ? 'progress.goalForm.editTitle'
              : 'progress.goals.add',
          )}
          deletion={viewModel.deletion}>
          <MetricField />
          {values.metric === 'systemAccuracy' && <SystemField />}
          <TargetField
            key={values.metric}
            values={values}
            currentValue={viewModel.getCurrentValue(values)}
          />
          <FormDateField
            name="deadline"
            label={t('progress.goalForm.deadline')}
            hint={t('progress.goalForm.deadlineHint')}
            minimumDate={parseISO(viewModel.today)}
          />
        </FormScreen>
      )}
    </Form>
  );
}
