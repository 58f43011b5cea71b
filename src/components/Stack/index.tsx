import type {ReactElement} from 'react';
import {View, type FlexStyle, type ViewProps} from 'react-native';
import {spacing} from 'theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

/** A column with uniform spacing. */
export function Stack({
  gap = 'sm',
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: Props): ReactElement {
  const layout: FlexStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

/** A row with uniform spacing, centred vertically by default. */
export function Row({
  isWrapping,
  style,
  ...stackProps
}: Props & {isWrapping?: boolean}): ReactElement {
  const layout: FlexStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return (
    <Stack gap="xs" align="center" {...stackProps} style={[layout, style]} />
  );
}
