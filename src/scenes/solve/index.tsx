import {useState, type ReactElement} from 'react';
import type {LayoutRectangle} from 'react-native';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Row, Stack} from 'components/Stack';
import {getAspectRatio} from 'components/TableDiagram/projection';
import {useTranslation} from 'i18n/useTranslation';
import {useTextScale} from 'theme/textScale';
import {spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE, textVariants} from 'theme/typography';
import {CoordinatesSheet} from './CoordinatesSheet';
import {ExamplesSheet} from './ExamplesSheet';
import {MoreSheet} from './MoreSheet';
import {NudgeBar} from './NudgeBar';
import {PickerButton} from './PickerButton';
import {ProfileSheet} from './ProfileSheet';
import {StrokeSheet} from './StrokeSheet';
import {MIN_TOOL_WIDTH} from './styles';
import {SystemSheet} from './SystemSheet';
import {TableEditor} from './TableEditor';
import {ToolColumn} from './ToolColumn';
import {useSolveViewModel} from './useSolveViewModel';

const SHEETS = {
  system: SystemSheet,
  profile: ProfileSheet,
  stroke: StrokeSheet,
  more: MoreSheet,
  examples: ExamplesSheet,
  coordinates: CoordinatesSheet,
};

export function SolveScene(): ReactElement {
  const {t} = useTranslation();
  const viewModel = useSolveViewModel();
  const {placement, setup, openSheet} = viewModel;
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const captionHeight =
    textVariants.caption.lineHeight *
    Math.min(LIMITED_TEXT_SCALE, useTextScale());
  const OpenSheet = viewModel.sheetName && SHEETS[viewModel.sheetName];

  return (
    <Screen
      title={t('common.tabs.Solve')}
      isScrollable={false}
      leading={
        <IconButton
          icon="restore"
          accessibilityLabel={t('solve.reset')}
          onPress={viewModel.resetBalls}
        />
      }
      trailing={
        <IconButton
          icon="camera-outline"
          accessibilityLabel={t('camera.title')}
          onPress={viewModel.openCamera}
        />
      }
      footer={
        <>
          {viewModel.isNudging ? (
            <NudgeBar
              onNudge={placement.nudgeSelectedBall}
              onTypeCoordinates={() => openSheet('coordinates')}
            />
          ) : (
            <Row>
              <PickerButton
                label={t('common.system')}
                value={t(
                  setup.systemId
                    ? `common.systems.${setup.systemId}`
                    : 'solve.bestSystem',
                )}
                onPress={() => openSheet('system')}
              />
              <PickerButton
                label={t('solve.table')}
                value={viewModel.profileName ?? t('shot.standardTable')}
                onPress={() => openSheet('profile')}
              />
            </Row>
          )}
          <Row>
            <IconButton
              variant="outlined"
              icon="lightbulb-on-outline"
              accessibilityLabel={t('solve.examples')}
              onPress={() => openSheet('examples')}
            />
            <Button
              isFlexible
              label={t('solve.submit')}
              onPress={viewModel.openSolution}
            />
          </Row>
        </>
      }>
      <Stack
        isFlexible
        onLayout={({nativeEvent: {layout}}) =>
          layout.height > 0 && setArea(layout)
        }>
        {area && (
          <TableEditor
            placement={placement}
            ballColors={viewModel.ballColors}
            systemId={setup.systemId}
            isNudging={viewModel.isNudging}
            tableWidth={Math.min(
              area.width - MIN_TOOL_WIDTH - spacing.xs,
              (area.height - captionHeight - spacing.xxs) *
                getAspectRatio(placement.view),
            )}
            tools={<ToolColumn viewModel={viewModel} />}
          />
        )}
      </Stack>
      {OpenSheet && (
        <OpenSheet placement={placement} onDismiss={viewModel.closeSheet} />
      )}
    </Screen>
  );
}
