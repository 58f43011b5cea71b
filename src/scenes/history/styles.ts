import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  listContent: {paddingBottom: spacing.xs},
  monthHeader: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  card: {marginBottom: spacing.xs},
  dateTile: {
    minWidth: 48,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  flexibleText: {flex: 1},
  positionCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
  },
  positionButton: {flex: 1, padding: spacing.sm, borderRadius: radii.card},
  editButton: {marginRight: spacing.xxs},
  search: {
    minHeight: sizes.touchTarget + spacing.xxs,
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.raised,
  },
  focusedSearch: {borderColor: colors.text},
  searchInput: {
    // The enclosing row shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
  },
});
