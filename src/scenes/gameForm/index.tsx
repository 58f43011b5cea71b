import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {Form} from 'react-final-form';
import {Card} from 'components/Card';
import {FormDateField} from 'components/DateField';
import {FieldPair} from 'components/FieldPair';
import {FormScreen} from 'components/FormScreen';
import {OpponentField} from 'components/OpponentField';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {FormTextField} from 'components/TextField';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import type {GameValues} from './gameValues';
import {LinkedDrillsField} from './LinkedDrillsField';
import {
  useGameFormViewModel,
  type GameFormViewModel,
} from './useGameFormViewModel';

interface Props {
  viewModel: GameFormViewModel;
  values: GameValues;
}

/** A component of its own, so that a keystroke does not render the other fields. */
function GameFields({viewModel, values}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAverage} = useFormatter();
  return (
    <FormScreen
      title={t(viewModel.deletion ? 'games.form.editTitle' : 'games.log')}
      deletion={viewModel.deletion}>
      <Card variant="accent">
        <FieldPair>
          <FormTextField
            name="points"
            label={t('games.points')}
            inputMode="numeric"
          />
          <FormTextField
            name="innings"
            label={t('games.innings')}
            inputMode="numeric"
          />
        </FieldPair>
        <Row isWrapping justify="space-between">
          <Text tone="secondary">{t('games.form.gameAverage')}</Text>
          <Text variant="heading">
            {formatAverage(viewModel.getGameAverage(values))}
          </Text>
        </Row>
      </Card>
      <FormDateField
        name="date"
        label={t('games.form.date')}
        maximumDate={parseISO(viewModel.maxDate)}
      />
      <OpponentField />
      <FieldPair>
        <FormTextField
          name="highRun"
          label={t('games.highRun')}
          placeholder={t('games.optional')}
          inputMode="numeric"
        />
        <FormTextField
          name="opponentPoints"
          label={t('games.opponentPoints')}
          placeholder={t('games.optional')}
          inputMode="numeric"
        />
      </FieldPair>
      <LinkedDrillsField gameDate={values.date} />
    </FormScreen>
  );
}

export function GameFormScene({
  route,
}: StackSceneProps<'GameForm'>): ReactElement {
  const viewModel = useGameFormViewModel(route.params);
  return (
    <Form
      subscription={{values: true}}
      initialValues={viewModel.initialValues}
      validate={viewModel.validateGame}
      onSubmit={viewModel.saveGame}>
      {({values}) => <GameFields viewModel={viewModel} values={values} />}
    </Form>
  );
}
