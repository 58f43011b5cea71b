import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';
import {CameraNotice} from './CameraNotice';
import {LiveView} from './LiveView';
import {PhotoMarking} from './PhotoMarking';
import {useCameraAlignViewModel} from './useCameraAlignViewModel';

export function CameraAlignScene(): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const model = useCameraAlignViewModel();
  useKeepAwake();

  if (model.photo) {
    return <PhotoMarking photo={model.photo} onRetake={model.discardPhoto} />;
  }
  switch (model.permissionStatus) {
    case null:
      return (
        <Screen title={t('camera.title')} leading="close">
          {null}
        </Screen>
      );
    case 'undetermined':
      return (
        <CameraNotice
          reason="undetermined"
          actionLabel={t('camera.allow')}
          onAction={model.requestPermission}
        />
      );
    case 'denied':
      return (
        <CameraNotice
          reason="denied"
          actionLabel={t('common.openSettings')}
          onAction={device.openAppSettings}
        />
      );
    case 'granted':
      return model.isUnavailable ? (
        <CameraNotice
          reason="unavailable"
          actionLabel={t('common.retry')}
          onAction={model.retryCamera}
        />
      ) : (
        <LiveView model={model} />
      );
  }
}
