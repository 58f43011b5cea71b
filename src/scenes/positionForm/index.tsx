import {useState, type ReactElement} from 'react';
import {Form} from 'react-final-form';
import {FormScreen} from 'components/FormScreen';
import {ShotDiagram} from 'components/ShotDiagram';
import {FormTextField} from 'components/TextField';
import {showToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectEntityById} from 'data/records/selectors';
import {deleteRecord, saveRecord} from 'data/records/thunks';
import {LIMITS} from 'domain/records/limits';
import {getBallColors} from 'domain/table/ballColors';
import {convertFromStoredLayout} from 'domain/table/coordinates';
import {useTranslation} from 'i18n/useTranslation';
import {useValidators} from 'i18n/useValidators';
import type {StackSceneProps} from 'navigation/routes';

interface NoteValues {
  note?: string;
}

export function PositionFormScene({
  navigation,
  route,
}: StackSceneProps<'PositionForm'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {validateText} = useValidators();
  const storedPosition = useAppSelector(state =>
    selectEntityById(state, 'position', route.params.positionId),
  );
  // A sync during the edit must not reset the note.
  const [position] = useState(storedPosition!);

  function saveNote({note = ''}: NoteValues): void {
    dispatch(saveRecord('position', {...position, note: note.trim()}));
    navigation.pop();
    showToast('success', t('history.position.saved'));
  }

  function deletePosition(): void {
    dispatch(deleteRecord('position', position.id));
    navigation.pop();
    showToast('success', t('history.position.deleted'));
  }

  return (
    <Form<NoteValues>
      initialValues={{note: position.note || undefined}}
      validate={({note}) => ({
        note: validateText(note, {maxLength: LIMITS.maxNoteLength}),
      })}
      onSubmit={saveNote}>
      {() => (
        <FormScreen
          title={t('history.position.title')}
          deletion={{
            label: t('history.position.delete'),
            title: t('history.position.deleteTitle'),
            message: t('history.position.deleteMessage'),
            onConfirm: deletePosition,
          }}>
          <FormTextField multiline name="note" label={t('common.note')} />
          <ShotDiagram
            balls={convertFromStoredLayout(position)}
            ballColors={getBallColors(position)}
          />
        </FormScreen>
      )}
    </Form>
  );
}
