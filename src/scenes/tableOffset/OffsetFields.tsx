import type {ReactElement} from 'react';
import {useForm, useFormState} from 'react-final-form';
import {Platform} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {OffsetValue} from 'components/OffsetValue';
import {Slider} from 'components/Slider';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {FormTextField} from 'components/TextField';
import {FINE_AIM_STEP} from 'domain/systems/aim';
import type {SystemId} from 'domain/systems/systemIds';
import {roundToStep} from 'domain/table/numbers';
import {formatRailNumber} from 'i18n/railNumber';
import {useFormatter} from 'i18n/useFormatter';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import type {
  OffsetValues,
  TableOffsetViewModel,
} from './useTableOffsetViewModel';

const EXAMPLE_AIM = 3;
/** Calibrated offsets are multiples of this, so the slider reaches every round total. */
const DIAMOND_STEP = 0.05;
const DEGREE_STEP = 0.1;
/** The iOS number pads have no minus sign. */
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  systemId: SystemId;
  model: TableOffsetViewModel;
}

export function OffsetFields({systemId, model}: Props): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatOffset} = useSystemText();
  const form = useForm<OffsetValues>();
  const {values} = useFormState<OffsetValues>();
  const {baseOffset} = model;
  const offset = model.parseInput(values ?? {}) ?? baseOffset;
  const parts = {
    tablePart: baseOffset,
    manualPart: roundToStep(offset - baseOffset, FINE_AIM_STEP),
  };
  const setOffset = (value: number): void =>
    form.change('offset', model.formatInput(value));
  const hint =
    systemId === 'ballFirst'
      ? t('tables.offsets.ballFirstHint')
      : t('tables.offsets.example', {
          before: formatRailNumber(formatter, {value: EXAMPLE_AIM}),
          after: formatRailNumber(formatter, {value: EXAMPLE_AIM + offset}),
        });
  return (
    <>
      <Card variant="accent" title={model.profileName}>
        <FormTextField
          name="offset"
          label={t(`tables.offsets.labels.${model.unit}`)}
          hint={hint}
          keyboardType={SIGNED_KEYBOARD}
          selectTextOnFocus
          returnKeyType="done"
        />
        <Slider
          label={t('tables.offsets.adjust')}
          valueText={formatOffset(systemId, offset)}
          value={offset}
          {...model.range}
          step={systemId === 'ballFirst' ? DEGREE_STEP : DIAMOND_STEP}
          onChange={setOffset}
        />
      </Card>
      <Card>
        {(['tablePart', 'manualPart'] as const).map(name => (
          <Row key={name}>
            <Stack isFlexible>
              <Text tone="secondary">{t(`tables.offsets.${name}`)}</Text>
            </Stack>
            <OffsetValue systemId={systemId} offset={parts[name]} />
          </Row>
        ))}
        {parts.manualPart !== 0 && (
          <Button
            isCompact
            variant="secondary"
            label={t('tables.offsets.reset')}
            onPress={() => setOffset(baseOffset)}
          />
        )}
      </Card>
    </>
  );
}
