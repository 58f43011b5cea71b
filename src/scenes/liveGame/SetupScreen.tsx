import type {ValidationErrors} from 'final-form';
import type {ReactElement} from 'react';
import {Form, useField} from 'react-final-form';
import {Field} from 'components/Field';
import {FieldPair} from 'components/FieldPair';
import {FormScreen} from 'components/FormScreen';
import {OpponentField} from 'components/OpponentField';
import {SegmentedControl} from 'components/SegmentedControl';
import {FormTextField} from 'components/TextField';
import {useAppDispatch} from 'data/hooks';
import {startLiveGame} from 'data/liveGame/slice';
import {
  createLiveGame,
  SIDES,
  type LiveGame,
  type Side,
} from 'domain/liveGame/liveGame';
import {LIMITS} from 'domain/records/limits';
import {useToday} from 'hooks/useToday';
import {parseDecimal} from 'i18n/parseDecimal';
import {useTranslation} from 'i18n/useTranslation';
import {useValidators} from 'i18n/useValidators';
import {SidePanels} from './SidePanels';

/** final-form removes the key of an emptied text field. */
interface SetupValues {
  opponent?: string;
  playerTarget?: string;
  opponentTarget?: string;
  firstSide: Side;
}

const INITIAL_VALUES: SetupValues = {firstSide: 'player'};
const TARGET_RULE = {
  min: 1,
  max: LIMITS.maxPoints,
  isInteger: true,
  isOptional: true,
};

function FirstSideField(): ReactElement {
  const {t} = useTranslation();
  const {input} = useField<Side>('firstSide');
  const label = t('games.live.firstSide');
  return (
    <Field label={label} hint={t('games.live.firstSideHint')}>
      <SegmentedControl
        accessibilityLabel={label}
        options={SIDES.map(side => ({
          value: side,
          label: t(side === 'player' ? 'games.you' : 'games.opponent'),
        }))}
        value={input.value}
        onChange={input.onChange}
      />
    </Field>
  );
}

export function SetupScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const {validateNumber, validateText} = useValidators();

  function validateSetup(values: SetupValues): ValidationErrors {
    return {
      opponent: validateText(values.opponent, {
        maxLength: LIMITS.maxNameLength,
      }),
      playerTarget: validateNumber(values.playerTarget, TARGET_RULE),
      opponentTarget: validateNumber(values.opponentTarget, TARGET_RULE),
    };
  }

  function createGame(values: SetupValues): LiveGame {
    const setup = {
      opponent: (values.opponent ?? '').trim(),
      firstSide: values.firstSide,
      targets: {
        player: parseDecimal(values.playerTarget ?? ''),
        opponent: parseDecimal(values.opponentTarget ?? ''),
      },
    };
    return createLiveGame(setup, today);
  }

  return (
    <Form
      initialValues={INITIAL_VALUES}
      validate={validateSetup}
      onSubmit={values => {
        dispatch(startLiveGame(createGame(values)));
      }}>
      {({values, valid}) => (
        <FormScreen
          title={t('games.live.title')}
          submitLabel={t('games.live.start')}>
          <OpponentField />
          <FieldPair>
            <FormTextField
              name="playerTarget"
              label={t('games.live.playerTarget')}
              placeholder={t('games.optional')}
              inputMode="numeric"
            />
            <FormTextField
              name="opponentTarget"
              label={t('games.live.opponentTarget')}
              placeholder={t('games.optional')}
              inputMode="numeric"
            />
          </FieldPair>
          <FirstSideField />
          <SidePanels
            game={createGame(valid ? values : {firstSide: values.firstSide})}
          />
        </FormScreen>
      )}
    </Form>
  );
}
