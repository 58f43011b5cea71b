import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from 'components/Screen';

export function CameraAlignScene(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('camera.title')} leading="close">
      {null}
    </Screen>
  );
}
