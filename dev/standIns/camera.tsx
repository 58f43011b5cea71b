import {useEffect, useImperativeHandle, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {CameraService, CameraViewProps, Photo} from 'services/types';
import {readEnvironment} from '../preview/environment';
import {drawTableScene} from './drawTableScene';
import {createPermission} from './permission';
import {SCENE_CAMERA} from './tableScene';

async function capturePhoto(canvas: HTMLCanvasElement): Promise<Photo> {
  const blob = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', 0.9),
  );
  if (blob === null || readEnvironment().cameraHardware === 'failing') {
    throw new Error('The simulated camera failed to capture a photo');
  }
  const uri = URL.createObjectURL(blob);
  return {
    uri,
    ...SCENE_CAMERA.size,
    release: async () => URL.revokeObjectURL(uri),
  };
}

function CameraView({
  ref,
  onUnavailable,
  style,
}: CameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: () => capturePhoto(canvasRef.current!),
  }));

  useEffect(() => drawTableScene(canvasRef.current!.getContext('2d')!), []);
  useEffect(() => {
    if (readEnvironment().cameraHardware === 'absent') {
      onUnavailable();
    }
  }, [onUnavailable]);

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        {...SCENE_CAMERA.size}
        style={{width: '100%', height: '100%', objectFit: 'contain'}}
      />
    </View>
  );
}

export const camera: CameraService = {
  ...createPermission('cameraPermission'),
  View: CameraView,
};
