import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {colors, radii} from 'theme/tokens';

interface Props extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the track is only its picture. */
export function SwitchRow({value, onChange, ...rowProps}: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.accentFill},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
