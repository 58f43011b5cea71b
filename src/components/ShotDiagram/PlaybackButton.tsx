import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {IconButton} from 'components/IconButton';
import {useTranslation} from 'i18n/useTranslation';
import type {Playback} from './usePlayback';

interface Props {
  playback: Playback;
  variant?: 'plain' | 'outlined';
  style?: StyleProp<ViewStyle>;
}

export function PlaybackButton({
  playback,
  variant = 'outlined',
  style,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <IconButton
      variant={variant}
      icon={playback.isPlaying ? 'stop' : 'play'}
      accessibilityLabel={t(playback.isPlaying ? 'shot.stop' : 'shot.play')}
      onPress={playback.togglePlayback}
      style={style}
    />
  );
}
