import {useRef, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {showToast} from 'components/Toast';
import {logAttempt} from 'data/editor/thunks';
import {useAppDispatch} from 'data/hooks';
import {MISS_TYPES, type MissType} from 'domain/records/schemas';
import type {SystemId} from 'domain/systems/systemIds';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';
import {useIsTextLarge} from 'theme/textScale';
import {styles} from './styles';

interface Props {
  systemId: SystemId;
  onDismiss(): void;
}

export function LogAttemptSheet({systemId, onDismiss}: Props): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const isTextLarge = useIsTextLarge();
  const isSubmitted = useRef(false);

  function submitAttempt(missType: MissType | null): void {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    dispatch(logAttempt(systemId, missType));
    haptics.trigger(missType === null ? 'success' : 'selection');
    onDismiss();
    showToast(
      'success',
      t(
        missType === null
          ? 'solution.log.madeLogged'
          : 'solution.log.missLogged',
      ),
    );
  }

  return (
    <Sheet
      title={t('solution.log.title')}
      onDismiss={onDismiss}
      footer={
        <Button
          icon="check"
          label={t('common.made')}
          onPress={() => submitAttempt(null)}
        />
      }>
      <Text tone="secondary">{t('common.missPrompt')}</Text>
      <Row isWrapping gap="xxs">
        {MISS_TYPES.map(missType => (
          <Button
            key={missType}
            isFlexible
            variant="secondary"
            label={t(`common.missTypes.${missType}`)}
            onPress={() => submitAttempt(missType)}
            style={!isTextLarge && styles.narrowButton}
          />
        ))}
      </Row>
    </Sheet>
  );
}
