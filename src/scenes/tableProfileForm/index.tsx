import type {ReactElement} from 'react';
import {Form} from 'react-final-form';
import {FormScreen} from 'components/FormScreen';
import {Text} from 'components/Text';
import {FormTextField} from 'components/TextField';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import {LevelField} from './LevelField';
import {useTableProfileFormViewModel} from './useTableProfileFormViewModel';

export function TableProfileFormScene({
  route,
}: StackSceneProps<'TableProfileForm'>): ReactElement {
  const {t} = useTranslation();
  const model = useTableProfileFormViewModel(route.params);
  return (
    <Form
      initialValues={model.initialValues}
      validate={model.validateProfile}
      onSubmit={model.saveProfile}>
      {() => (
        <FormScreen
          title={t(
            model.deletion ? 'tables.form.editTitle' : 'tables.form.newTitle',
          )}
          deletion={model.deletion}>
          {model.isStandardCopy && (
            <Text tone="secondary">{t('tables.copyNote')}</Text>
          )}
          <FormTextField
            name="name"
            label={t('tables.form.name')}
            placeholder={t('tables.form.namePlaceholder')}
            returnKeyType="done"
          />
          <LevelField name="clothSpeed" />
          <LevelField name="cushionResponse" />
        </FormScreen>
      )}
    </Form>
  );
}
