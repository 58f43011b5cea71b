import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'components/Button';
import {DiscardGuard} from 'components/DiscardGuard';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Row} from 'components/Stack';
import {TableThumbnail} from 'components/TableThumbnail';
import {CORNER_COUNT} from 'domain/camera/corners';
import {useTranslation} from 'i18n/useTranslation';
import type {Photo} from 'services/types';
import {spacing} from 'theme/tokens';
import {Instruction} from './Instruction';
import {MarkablePhoto} from './MarkablePhoto';
import {PhotoFrame} from './PhotoFrame';
import {TAPPED_BALL_COLORS} from './tapColors';
import {TapProgress} from './TapProgress';
import {
  usePhotoMarkingViewModel,
  type PhotoMarkingViewModel,
} from './usePhotoMarkingViewModel';

/** The width of the resulting position as a fraction of the photo's height. */
const PREVIEW_RATIO = 0.16;

function StepInstruction({
  model,
}: {
  model: PhotoMarkingViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {alignment, nextIndex} = model;
  if (alignment.problem) {
    const {type} = alignment.problem;
    return (
      <Instruction
        isWarning
        title={t(`camera.problems.${type}`)}
        message={t('camera.correctProblem')}
      />
    );
  }
  if (nextIndex === null) {
    return (
      <Instruction
        title={t('camera.review.title')}
        message={t('camera.review.message')}
      />
    );
  }
  if (nextIndex < CORNER_COUNT) {
    return (
      <Instruction
        title={t('camera.corner.title', {number: nextIndex + 1})}
        message={t('camera.corner.message')}
      />
    );
  }
  return (
    <Instruction
      title={t(`camera.ball.${TAPPED_BALL_COLORS[nextIndex - CORNER_COUNT]}`)}
      message={t(
        model.isShowingSavedCorners
          ? 'camera.ball.savedCorners'
          : 'camera.ball.message',
      )}
    />
  );
}

interface Props {
  photo: Photo;
  onRetake(): void;
}

/** The seven taps on the frozen photo, and the position that they give. */
export function PhotoMarking({photo, onRetake}: Props): ReactElement {
  const {t} = useTranslation();
  const model = usePhotoMarkingViewModel(photo);
  const {view, balls} = model.alignment;
  return (
    <Screen
      title={t('camera.title')}
      leading="close"
      trailing={
        <IconButton
          icon="camera-retake-outline"
          accessibilityLabel={t('camera.retake')}
          onPress={onRetake}
        />
      }
      isScrollable={false}
      footer={
        <Row>
          <IconButton
            variant="outlined"
            icon="undo"
            accessibilityLabel={t('common.undo')}
            isDisabled={model.taps.length === 0}
            onPress={model.undoTap}
          />
          <IconButton
            variant="outlined"
            icon="rotate-right-variant"
            accessibilityLabel={t('camera.rotate')}
            isDisabled={!view}
            onPress={model.rotateGrid}
          />
          {balls ? (
            <Button
              isFlexible
              label={t('camera.apply')}
              onPress={model.fillEditor}
            />
          ) : (
            <TapProgress tapCount={model.nextIndex ?? 0} />
          )}
        </Row>
      }>
      <StepInstruction model={model} />
      <PhotoFrame aspectRatio={photo.width / photo.height}>
        {frameSize => (
          <>
            <MarkablePhoto photo={photo} frameSize={frameSize} model={model} />
            {balls && (
              <View style={styles.preview}>
                <TableThumbnail
                  balls={balls}
                  ballColors={TAPPED_BALL_COLORS}
                  view={{isVertical: true, isTurned: model.isViewTurned}}
                  width={frameSize.height * PREVIEW_RATIO}
                />
              </View>
            )}
          </>
        )}
      </PhotoFrame>
      {balls && (
        <SegmentedControl
          accessibilityLabel={t('shot.balls.cue')}
          options={(['white', 'yellow'] as const).map(color => ({
            value: color,
            label: t(`camera.cueColors.${color}`),
          }))}
          value={model.cueColor}
          onChange={model.setCueColor}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={
          model.taps.length > 0 && !model.isShowingSavedCorners
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    pointerEvents: 'none',
  },
});
