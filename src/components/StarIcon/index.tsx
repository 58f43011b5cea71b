import type {ReactElement} from 'react';
import {Icon, type IconName} from 'components/Icon';
import type {Star} from 'domain/records/schemas';
import {colors} from 'theme/tokens';

/** Each star has its own shape, so that colour alone does not tell them apart. */
const STAR_ICONS: Record<Star, {name: IconName; color: string}> = {
  none: {name: 'star-outline', color: colors.fieldBorder},
  bronze: {name: 'star-half-full', color: colors.bronze},
  silver: {name: 'star', color: colors.silver},
  gold: {name: 'star-shooting', color: colors.gold},
};

export function StarIcon({
  star,
  size = 20,
}: {
  star: Star;
  size?: number;
}): ReactElement {
  return <Icon {...STAR_ICONS[star]} size={size} />;
}
