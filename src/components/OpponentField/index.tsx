import {useMemo, type ReactElement} from 'react';
import {useField} from 'react-final-form';
import {Button} from 'components/Button';
import {Row, Stack} from 'components/Stack';
import {FormTextField} from 'components/TextField';
import {useAppSelector} from 'data/hooks';
import {selectOpponents} from 'data/progress/selectors';
import {foldText} from 'i18n/foldText';
import {useTranslation} from 'i18n/useTranslation';

const SUGGESTION_COUNT = 3;

/** The `opponent` field of the enclosing `Form`, with earlier opponents as suggestions. */
export function OpponentField(): ReactElement {
  const {t} = useTranslation();
  const {input} = useField<string>('opponent', {subscription: {value: true}});
  const names = useAppSelector(selectOpponents);
  const foldedNames = useMemo(() => names.map(foldText), [names]);
  const query = foldText(input.value.trim());
  const suggestions = names
    .filter(
      (name, index) =>
        name !== input.value && foldedNames[index].includes(query),
    )
    .slice(0, SUGGESTION_COUNT);
  return (
    <Stack gap="xs">
      <FormTextField
        name="opponent"
        label={t('games.opponent')}
        placeholder={t('games.optional')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Row
          isWrapping
          role="group"
          aria-label={t('games.form.recentOpponents')}>
          {suggestions.map(name => (
            <Button
              isCompact
              variant="secondary"
              key={name}
              label={name}
              onPress={() => input.onChange(name)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
