import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PhotoSize} from 'domain/camera/photoSize';
import {colors, radii} from 'theme/tokens';

interface Props {
  aspectRatio: number;
  /** Receives the size of the frame in points. */
  children(size: PhotoSize): ReactNode;
}

/** The largest frame of `aspectRatio` that fits in the remaining space. */
export function PhotoFrame({aspectRatio, children}: Props): ReactElement {
  const [space, setSpace] = useState<PhotoSize>({width: 0, height: 0});
  const width = Math.min(space.width, space.height * aspectRatio);
  const size = {width, height: width / aspectRatio};
  return (
    <View
      style={styles.space}
      onLayout={({nativeEvent}) => setSpace(nativeEvent.layout)}>
      {width > 0 && <View style={[styles.frame, size]}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  space: {flex: 1, alignItems: 'center'},
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
