import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from 'theme/tokens';

export const MIN_TILE_WIDTH = 94;

export const styles = StyleSheet.create({
  headline: {rowGap: 0},
  headlineDetails: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 84,
    paddingLeft: spacing.xxs,
  },
  /** As high as the headline, so that the table stays in place when it appears. */
  solving: {minHeight: 73},
  playbackButton: {minHeight: sizes.touchTarget},
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  noticeText: {flexGrow: 1, flexShrink: 1},
  route: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.sm,
  },
  narrowButton: {paddingHorizontal: spacing.xxs},
  alternativeRoute: {borderColor: colors.success},
});
