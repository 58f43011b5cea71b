import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';

const ICONS = {
  undetermined: 'camera-outline',
  denied: 'camera-lock-outline',
  unavailable: 'camera-off-outline',
} as const;

interface Props {
  reason: keyof typeof ICONS;
  actionLabel: string;
  onAction(): void;
}

/** Says why there is no live view, and always offers manual placement. */
export function CameraNotice({
  reason,
  actionLabel,
  onAction,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('camera.title')}
      leading="close"
      footer={
        <>
          <Button label={actionLabel} onPress={onAction} />
          <Button
            variant="secondary"
            label={t('camera.placeByHand')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Solve'})}
          />
        </>
      }>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`camera.${reason}.title`)}
        message={t(`camera.${reason}.message`)}
      />
    </Screen>
  );
}
