import type {ReactElement} from 'react';
import {Form} from 'react-final-form';
import {FormScreen} from 'components/FormScreen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import {OffsetFields} from './OffsetFields';
import {useTableOffsetViewModel} from './useTableOffsetViewModel';

/** Edits one system's offset on the chosen table. */
export function TableOffsetScene({
  route,
}: StackSceneProps<'TableOffset'>): ReactElement {
  const {systemId} = route.params;
  const {t} = useTranslation();
  const model = useTableOffsetViewModel(systemId);
  return (
    <Form
      initialValues={model.initialValues}
      validate={model.validateOffset}
      onSubmit={model.saveOffset}>
      {() => (
        <FormScreen title={t(`common.systems.${systemId}`)}>
          <OffsetFields systemId={systemId} model={model} />
          {model.profileName === undefined && (
            <Text tone="secondary">{t('tables.copyNote')}</Text>
          )}
        </FormScreen>
      )}
    </Form>
  );
}
