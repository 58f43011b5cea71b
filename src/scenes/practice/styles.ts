import {StyleSheet} from 'react-native';
import {spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  sectionBar: {paddingBottom: spacing.sm},
  content: {gap: spacing.sm, paddingBottom: spacing.md},
  listItem: {paddingBottom: spacing.sm},
});
