import type {ReactElement} from 'react';
import {ShotDiagram} from 'components/ShotDiagram';
import {PlaybackButton} from 'components/ShotDiagram/PlaybackButton';
import {usePlayback} from 'components/ShotDiagram/usePlayback';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {Shot} from 'domain/solver/types';
import type {RailNumber} from 'domain/systems/railNumbers';
import type {BallLayout} from 'domain/table/coordinates';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

interface Props {
  balls: BallLayout;
  shot: Shot;
  markers?: readonly RailNumber[];
  title: string;
  description: string;
}

/** A shot's diagram below a heading and its playback button. */
export function PlayableShot({
  balls,
  shot,
  markers,
  title,
  description,
}: Props): ReactElement {
  const playback = usePlayback(shot);
  return (
    <Stack gap="xs">
      <Row>
        <Stack gap="none" isFlexible>
          <Text
            variant="label"
            weight="extraBold"
            role="heading"
            maxScale={LIMITED_TEXT_SCALE}>
            {title}
          </Text>
          <Text tone="secondary">{description}</Text>
        </Stack>
        <PlaybackButton playback={playback} />
      </Row>
      <ShotDiagram
        balls={balls}
        shot={shot}
        markers={markers}
        playback={playback}
      />
    </Stack>
  );
}
