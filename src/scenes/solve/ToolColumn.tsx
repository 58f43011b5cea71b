import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import Svg from 'react-native-svg';
import {Icon} from 'components/Icon';
import {TipPicture} from 'components/StrokeTiles/TipPicture';
import {BallShape} from 'components/TableDiagram/BallShape';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {useAppSelector} from 'data/hooks';
import {selectSettings} from 'data/settings/slice';
import {BALL_INDICES} from 'domain/table/coordinates';
import {BALL_ROLES, usePathText} from 'i18n/usePathText';
import {useTranslation} from 'i18n/useTranslation';
import {sizes} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {useIsTablet} from 'theme/windowSize';
import {styles} from './styles';
import type {SolveViewModel} from './useSolveViewModel';

const TABLET_PICTURE_SIZE = 40;

interface ToolProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isActive: boolean;
  picture: ReactNode;
}

function Tool({
  label,
  isActive,
  picture,
  ...touchableProps
}: ToolProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.tool, isActive && styles.activeTool]}>
      {picture}
      <Text
        variant={isTablet ? 'label' : 'caption'}
        weight="bold"
        tone={isActive ? 'gold' : 'secondary'}
        maxScale={isTablet ? LIMITED_TEXT_SCALE : 1}
        numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Shares the height of the table, and scrolls where six touch targets do not fit. */
export function ToolColumn({
  viewModel,
}: {
  viewModel: SolveViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {placement, ballColors, setup} = viewModel;
  const {describeBall} = usePathText(placement.view, ballColors);
  const {isHighContrast} = useAppSelector(selectSettings);
  const isTablet = useIsTablet();
  const size = isTablet ? TABLET_PICTURE_SIZE : sizes.icon;
  const radius = size / 2;
  return (
    <ScrollView
      style={[styles.tools, isTablet && styles.tabletTools]}
      contentContainerStyle={styles.toolList}>
      {BALL_INDICES.map(ballIndex => (
        <Tool
          key={ballIndex}
          role="radio"
          aria-checked={ballIndex === placement.selectedIndex}
          accessibilityLabel={describeBall(placement.balls, ballIndex)}
          label={t(`solve.tools.${BALL_ROLES[ballIndex]}`)}
          isActive={ballIndex === placement.selectedIndex}
          onPress={() => placement.selectBall(ballIndex)}
          picture={
            <Svg width={size} height={size}>
              <BallShape
                centre={{x: radius, y: radius}}
                radius={radius - 2}
                color={ballColors[ballIndex]}
                ballIndex={ballIndex}
                isMarked={isHighContrast}
              />
            </Svg>
          }
        />
      ))}
      <Tool
        aria-expanded={viewModel.isNudging}
        accessibilityLabel={t('solve.tools.nudge')}
        label={t('solve.tools.nudge')}
        isActive={viewModel.isNudging}
        onPress={viewModel.toggleNudging}
        picture={<Icon name="cursor-move" size={size} />}
      />
      <Tool
        accessibilityLabel={t('solve.stroke.title')}
        label={t(
          viewModel.hasStrokeConstraint
            ? 'solve.tools.fixedStroke'
            : 'solve.tools.stroke',
        )}
        isActive={viewModel.hasStrokeConstraint}
        onPress={() => viewModel.openSheet('stroke')}
        picture={
          <TipPicture
            tip={setup.spin ?? {sideTips: 0, verticalTips: 0}}
            color={ballColors[0]}
            size={size}
          />
        }
      />
      <Tool
        accessibilityLabel={t('solve.more.title')}
        label={t('solve.tools.more')}
        isActive={false}
        onPress={() => viewModel.openSheet('more')}
        picture={<Icon name="dots-horizontal" size={size} />}
      />
    </ScrollView>
  );
}
