import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {DiscardGuard} from 'components/DiscardGuard';
import {IconButton} from 'components/IconButton';
import {Sheet} from 'components/Sheet';
import {TextField} from 'components/TextField';
import {showToast} from 'components/Toast';
import {selectEditorPosition} from 'data/editor/selectors';
import {saveEditorPosition} from 'data/editor/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {LIMITS} from 'domain/records/limits';
import type {SystemId} from 'domain/systems/systemIds';
import {useTranslation} from 'i18n/useTranslation';
import {useValidators} from 'i18n/useValidators';
import {colors} from 'theme/tokens';

interface Props {
  /** The system with which the position reopens. Null is the best one. */
  systemId: SystemId | null;
}

export function SavePositionButton({systemId}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {validateText} = useValidators();
  const position = useAppSelector(selectEditorPosition);
  const savedNote = position?.note ?? '';
  const [isOpen, setIsOpen] = useState(false);
  // The draft outlives the sheet, so that closing it loses no text.
  const [note, setNote] = useState(savedNote);
  const error = validateText(note, {maxLength: LIMITS.maxNoteLength});

  function savePosition(): void {
    dispatch(saveEditorPosition(note.trim(), systemId));
    setIsOpen(false);
    showToast('success', t('solution.save.saved'));
  }

  return (
    <>
      <IconButton
        variant="outlined"
        icon={position ? 'bookmark' : 'bookmark-outline'}
        color={position ? colors.gold : colors.text}
        accessibilityLabel={t('solution.save.title')}
        onPress={() => setIsOpen(true)}
      />
      <DiscardGuard hasUnsavedChanges={note.trim() !== savedNote} />
      {isOpen && (
        <Sheet
          title={t('solution.save.title')}
          onDismiss={() => setIsOpen(false)}
          footer={
            <Button
              label={t('common.save')}
              isDisabled={error !== undefined}
              onPress={savePosition}
            />
          }>
          <TextField
            multiline
            label={t('common.note')}
            hint={t('solution.save.noteHint')}
            error={error}
            value={note}
            onChangeText={setNote}
          />
        </Sheet>
      )}
    </>
  );
}
