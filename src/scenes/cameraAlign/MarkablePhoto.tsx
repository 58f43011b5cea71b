import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {replaceTap} from 'domain/camera/alignTaps';
import type {PhotoSize} from 'domain/camera/photoSize';
import {listGridLines} from 'domain/camera/photoView';
import {scalePoint, type Point} from 'domain/table/coordinates';
import {useTranslation} from 'i18n/useTranslation';
import type {Photo} from 'services/types';
import {Magnifier} from './Magnifier';
import {PhotoOverlay} from './PhotoOverlay';
import {getTapColor} from './tapColors';
import {useMarkerGesture} from './useMarkerGesture';
import type {PhotoMarkingViewModel} from './usePhotoMarkingViewModel';

interface Props {
  photo: Photo;
  frameSize: PhotoSize;
  model: PhotoMarkingViewModel;
}

/** The frozen photo. It converts between photo pixels and points of the frame. */
export function MarkablePhoto({photo, frameSize, model}: Props): ReactElement {
  const {t} = useTranslation();
  const {view, problem} = model.alignment;
  const scale = frameSize.width / photo.width;
  const convertToFrame = (pixel: Point): Point => scalePoint(pixel, scale);
  const markers = model.taps.map(convertToFrame);
  const {gesture, heldMarker} = useMarkerGesture({
    frameSize,
    markers,
    nextIndex: model.nextIndex,
    onRelease: ({tapIndex, point}) =>
      model.placeTap(tapIndex, scalePoint(point, 1 / scale)),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('camera.photo')}
        style={frameSize}>
        <Image
          aria-hidden
          source={{uri: photo.uri}}
          fadeDuration={0}
          style={frameSize}
        />
        <PhotoOverlay
          size={frameSize}
          taps={
            heldMarker
              ? replaceTap(markers, heldMarker.tapIndex, heldMarker.point)
              : markers
          }
          gridLines={
            view
              ? listGridLines(view).map(line => line.map(convertToFrame))
              : []
          }
          problemIndex={heldMarker ? undefined : problem?.tapIndex}
        />
        <Magnifier
          uri={photo.uri}
          frameSize={frameSize}
          point={heldMarker?.point ?? null}
          color={getTapColor(heldMarker?.tapIndex ?? 0)}
        />
      </View>
    </GestureDetector>
  );
}
