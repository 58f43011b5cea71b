import {weakMapMemoize} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {spacing} from 'theme/tokens';

type Gap = keyof typeof spacing | 'none';

interface Props extends ViewProps {
  gap?: Gap;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

// A stable style is not processed again on each render.
const getLayoutStyle = weakMapMemoize(
  (gap: Gap, alignItems: Props['align'], justifyContent: Props['justify']) =>
    StyleSheet.create({
      layout: {
        gap: gap === 'none' ? 0 : spacing[gap],
        alignItems,
        justifyContent,
      },
    }).layout,
);

/** A column with uniform spacing. */
export function Stack({
  gap = 'sm',
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        getLayoutStyle(gap, align, justify),
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

/** A row with uniform spacing, centred vertically by default. */
export function Row({
  isWrapping,
  style,
  ...stackProps
}: Props & {isWrapping?: boolean}): ReactElement {
  return (
    <Stack
      gap="xs"
      align="center"
      {...stackProps}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
