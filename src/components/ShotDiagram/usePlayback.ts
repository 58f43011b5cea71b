import {useEffect, useState} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Shot} from 'domain/solver/types';

/** Seconds that playback continues after the shot is decided. */
const RUN_OUT_DURATION = 1.2;

export interface Playback {
  /** Seconds since the stroke. */
  time: SharedValue<number>;
  isPlaying: boolean;
  togglePlayback(): void;
}

/** Plays `shot` in real time. A different shot stops the playback. */
export function usePlayback(shot: Shot | null | undefined): Playback {
  const time = useSharedValue(0);
  const [playingShot, setPlayingShot] = useState<Shot | null>(null);
  const isPlaying = playingShot !== null && playingShot === shot;

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const stopPlayback = (): void => setPlayingShot(null);
    const endTime = playingShot.endTime + RUN_OUT_DURATION;
    time.set(
      withTiming(
        endTime,
        // The player asks for this motion, and it is the content itself.
        {
          duration: endTime * 1000,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        },
        isFinished => {
          if (isFinished) {
            scheduleOnRN(stopPlayback);
          }
        },
      ),
    );
    return () => {
      cancelAnimation(time);
      time.set(0);
      stopPlayback();
    };
  }, [isPlaying, playingShot, time]);

  return {
    time,
    isPlaying,
    togglePlayback: () => setPlayingShot(isPlaying ? null : (shot ?? null)),
  };
}
