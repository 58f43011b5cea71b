import {useMemo, useState, type ReactElement} from 'react';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {PinnedDiagram} from 'components/PinnedDiagram';
import {Screen} from 'components/Screen';
import {ShotDiagram} from 'components/ShotDiagram';
import {PlaybackButton} from 'components/ShotDiagram/PlaybackButton';
import {usePlayback} from 'components/ShotDiagram/usePlayback';
import {SpeedSlider} from 'components/SpeedSlider';
import {Row, Stack} from 'components/Stack';
import {TipPad} from 'components/TipPad';
import {
  selectEditorBallColors,
  selectEditorView,
  selectSolveRequest,
} from 'data/editor/selectors';
import {useAppSelector} from 'data/hooks';
import {playShot} from 'domain/solver/playShot';
import type {StrokeSetting} from 'domain/systems/strokeSetting';
import {useChangeAnnouncement} from 'hooks/useAnnouncement';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {useTranslation} from 'i18n/useTranslation';
import type {StackSceneProps} from 'navigation/routes';
import {AimSlider} from './AimSlider';

const OUTCOME_BADGES = {
  point: {tone: 'success', icon: 'check'},
  kiss: {tone: 'warning', icon: 'alert-outline'},
  miss: {tone: 'accent', icon: 'close'},
} as const;

export function WhatIfScene({
  navigation,
  route,
}: StackSceneProps<'WhatIf'>): ReactElement {
  const {t} = useTranslation();
  const {balls, table} = useAppSelector(selectSolveRequest);
  const ballColors = useAppSelector(selectEditorBallColors);
  const view = useAppSelector(selectEditorView);
  const recommendedPlan = route.params.plan;
  const [plan, setPlan] = useState(recommendedPlan);
  const shot = useMemo(
    () => playShot(balls, table, plan),
    [balls, table, plan],
  );
  const playback = usePlayback(shot);
  const changeSetting = (changes: Partial<StrokeSetting>): void =>
    setPlan({...plan, setting: {...plan.setting, ...changes}});
  const outcomeText = t(`shot.path.outcomes.${shot.outcome}`);
  useChangeAnnouncement(outcomeText);
  useKeepAwake();

  return (
    <Screen
      title={t('solution.whatIf.title')}
      leading="back"
      trailing={
        <IconButton
          icon="restore"
          accessibilityLabel={t('solution.whatIf.reset')}
          isDisabled={plan === recommendedPlan}
          onPress={() => setPlan(recommendedPlan)}
        />
      }
      isScrollable={false}
      footer={
        <Button
          label={t('solution.whatIf.leave')}
          onPress={navigation.goBack}
        />
      }>
      <PinnedDiagram
        diagram={
          <Stack gap="none">
            <ShotDiagram
              balls={balls}
              ballColors={ballColors}
              shot={shot}
              playback={playback}
              view={{...view, isVertical: false}}
            />
            <Row justify="space-between">
              <Badge {...OUTCOME_BADGES[shot.outcome]} label={outcomeText} />
              <PlaybackButton playback={playback} variant="plain" />
            </Row>
          </Stack>
        }>
        <Card>
          <AimSlider
            recommendedAim={recommendedPlan.aim}
            shot={shot}
            onChange={aim => setPlan({...plan, aim})}
          />
          <SpeedSlider
            speedLevel={plan.setting.speedLevel}
            onChange={speedLevel => changeSetting({speedLevel})}
          />
          <TipPad
            tip={plan.setting}
            color={ballColors[0]}
            onChange={changeSetting}
          />
        </Card>
      </PinnedDiagram>
    </Screen>
  );
}
