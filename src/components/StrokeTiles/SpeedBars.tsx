import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from 'components/Stack';
import {clampToRange} from 'domain/table/numbers';
import {colors, spacing} from 'theme/tokens';
import {useTileScale} from './Tile';

const LEVELS = [1, 2, 3, 4, 5];

/** Five rising bars. A half level fills the lower half of a bar. */
export function SpeedBars({speedLevel}: {speedLevel: number}): ReactElement {
  const scale = useTileScale();
  return (
    <Row align="flex-end" style={styles.bars}>
      {LEVELS.map(level => (
        <View
          key={level}
          style={[
            styles.bar,
            {width: 9 * scale, height: (6 + 4 * level) * scale},
          ]}>
          <View
            style={[
              styles.fill,
              {
                height: `${100 * clampToRange(speedLevel - level + 1, {min: 0, max: 1})}%`,
              },
            ]}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: {gap: 3, paddingVertical: spacing.xxs},
  bar: {
    justifyContent: 'flex-end',
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: {backgroundColor: colors.text},
});
