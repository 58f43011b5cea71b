import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme/tokens';

export const MIN_TOOL_WIDTH = 62;

const control = {borderWidth: 1, borderRadius: radii.control};

export const styles = StyleSheet.create({
  // The measured area takes its size from the screen, not from the table.
  editor: {...StyleSheet.absoluteFill, justifyContent: 'center'},
  tools: {flex: 1, maxWidth: 104},
  tabletTools: {maxWidth: 200},
  toolList: {flexGrow: 1, gap: spacing.xxs},
  tool: {
    ...control,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  activeTool: {borderColor: colors.gold},
  nudgeButton: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  picker: {
    ...control,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
});
