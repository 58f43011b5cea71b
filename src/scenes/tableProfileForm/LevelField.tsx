import type {ReactElement} from 'react';
import {useField} from 'react-final-form';
import {Card} from 'components/Card';
import {Slider} from 'components/Slider';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n/useTranslation';

const LEVEL_NAMES = ['lowest', 'low', 'standard', 'high', 'highest'] as const;

export function LevelField({
  name,
}: {
  name: 'clothSpeed' | 'cushionResponse';
}): ReactElement {
  const {t} = useTranslation();
  const {value, onChange} = useField<number>(name).input;
  return (
    <Card>
      <Slider
        label={t(`tables.form.${name}.label`)}
        valueText={t('tables.form.level', {
          name: t(`tables.form.${name}.levels.${LEVEL_NAMES[value - 1]}`),
          level: value,
        })}
        value={value}
        min={1}
        max={LEVEL_NAMES.length}
        step={1}
        onChange={onChange}
      />
      <Text variant="caption" tone="secondary">
        {t(`tables.form.${name}.hint`)}
      </Text>
    </Card>
  );
}
