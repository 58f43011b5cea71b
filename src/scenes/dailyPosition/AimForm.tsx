import {useEffect, useRef, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Slider} from 'components/Slider';
import {StrokeTiles} from 'components/StrokeTiles';
import {Text} from 'components/Text';
import {showToast} from 'components/Toast';
import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {CUT_ANGLE_TOLERANCE_DEG, DIAMOND_TOLERANCE} from 'domain/daily/answer';
import type {Puzzle} from 'domain/daily/puzzle';
import type {Aim} from 'domain/systems/types';
import {useFormatter} from 'i18n/useFormatter';
import {usePracticeText} from 'i18n/usePracticeText';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {AimDiagram} from './AimDiagram';
import {DirectionPicker} from './DirectionPicker';
import {SystemGrid, SystemPicker} from './SystemChoice';
import {useAimViewModel} from './useAimViewModel';

interface Props {
  puzzle: Puzzle;
  onSubmit(aim: Aim): void;
}

export function AimForm({puzzle, onSubmit}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDiamonds} = useFormatter();
  const {formatShotAim} = usePracticeText();
  const model = useAimViewModel(puzzle);
  const {draft, shot} = model;
  const scrollRef = useRef<ScrollView>(null);

  // The choice of a system can leave the diagram scrolled out of view.
  useEffect(() => {
    if (draft?.systemId) {
      scrollRef.current?.scrollTo({y: 0, animated: false});
    }
  }, [draft?.systemId]);

  function showHint(): void {
    const {systemId} = puzzle.answers[0];
    model.chooseSystem(systemId);
    showToast(
      'info',
      t('daily.hint', {system: t(`common.systems.${systemId}`)}),
    );
  }

  return (
    <Screen
      title={t('daily.title')}
      leading="back"
      scrollRef={scrollRef}
      trailing={
        <IconButton
          icon="lightbulb-on-outline"
          color={colors.gold}
          accessibilityLabel={t('daily.showHint')}
          onPress={showHint}
        />
      }
      footer={
        draft &&
        shot && (
          <>
            <Slider
              key={`${draft.systemId}-${draft.groupIndex}`}
              label={t('shot.aim')}
              valueText={formatShotAim(shot)}
              value={draft.aimIndex}
              min={0}
              max={draft.groups[draft.groupIndex].aims.length - 1}
              step={1}
              maxTextScale={LIMITED_TEXT_SCALE}
              onChange={model.chooseAim}
            />
            <Button
              label={t('daily.submit')}
              onPress={() => onSubmit(shot.plan.aim)}
            />
          </>
        )
      }>
      <AimDiagram
        balls={puzzle.balls}
        aim={shot?.plan.aim}
        onTouch={model.aimAtPoint}
      />
      {draft && shot ? (
        <>
          <SystemPicker
            systemId={draft.systemId}
            onChoose={model.chooseSystem}
          />
          <DirectionPicker draft={draft} onChoose={model.chooseGroup} />
          <StrokeTiles shot={shot} table={STANDARD_TABLE} />
          <Text tone="secondary">
            {draft.systemId === 'ballFirst'
              ? t('daily.ballHelp', {tolerance: CUT_ANGLE_TOLERANCE_DEG})
              : t('daily.railHelp', {
                  tolerance: formatDiamonds(DIAMOND_TOLERANCE),
                })}
          </Text>
        </>
      ) : (
        <SystemGrid onChoose={model.chooseSystem} />
      )}
    </Screen>
  );
}
