import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {colors, sizes} from 'theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon: the enclosing control carries the accessibility label. */
export function Icon({
  name,
  size = sizes.icon,
  color = colors.text,
}: Props): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}

/** Marks a row or card that opens another screen. */
export const CHEVRON = (
  <Icon name="chevron-right" color={colors.textSecondary} />
);
