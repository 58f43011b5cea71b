import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useTranslation} from 'i18n/useTranslation';

interface Props {
  hasUnsavedChanges: boolean;
}

/**
 * Asks before a back button or gesture discards input. Any other navigation
 * action, such as `pop()` after a save, leaves without a question.
 */
export function DiscardGuard({hasUnsavedChanges}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) => {
    // The native stack reports a swipe as a POP with a target navigator.
    const isBackAction =
      action.type === 'GO_BACK' || (action.type === 'POP' && action.target);
    if (isBackAction) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
