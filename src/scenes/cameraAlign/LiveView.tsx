import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {selectActiveProfile} from 'data/editor/selectors';
import {useAppSelector} from 'data/hooks';
import {convertFromCornerPoints} from 'domain/camera/corners';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';
import {Instruction} from './Instruction';
import {PhotoFrame} from './PhotoFrame';
import {PhotoOverlay} from './PhotoOverlay';
import type {CameraAlignViewModel} from './useCameraAlignViewModel';

const SENSOR_ASPECT_RATIO = 4 / 3;

export function LiveView({model}: {model: CameraAlignViewModel}): ReactElement {
  const {t} = useTranslation();
  const {camera} = useServices();
  const {width, height} = useWindowDimensions();
  const cornerPoints = useAppSelector(selectActiveProfile)?.cornerPoints;
  const hasFailed = model.captureStatus === 'failed';
  const framing = cornerPoints ? 'framingSaved' : 'framing';
  const step = hasFailed ? 'captureFailed' : framing;
  return (
    <Screen
      title={t('camera.title')}
      leading="close"
      isScrollable={false}
      footer={
        <Button
          icon="camera"
          label={t('camera.capture')}
          isBusy={model.captureStatus === 'capturing'}
          onPress={model.capturePhoto}
        />
      }>
      <Instruction
        title={t(`camera.${step}.title`)}
        message={t(`camera.${step}.message`)}
        isWarning={hasFailed}
      />
      <PhotoFrame
        aspectRatio={
          width > height ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO
        }>
        {size => (
          <>
            <camera.View
              ref={model.cameraRef}
              isActive={model.isCameraActive}
              onUnavailable={model.reportUnavailable}
              style={StyleSheet.absoluteFill}
            />
            {cornerPoints && (
              <PhotoOverlay
                size={size}
                taps={convertFromCornerPoints(cornerPoints, size)}
              />
            )}
          </>
        )}
      </PhotoFrame>
    </Screen>
  );
}
