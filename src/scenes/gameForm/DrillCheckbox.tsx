import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import type {Drill} from 'domain/drills/catalogue';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';

interface Props {
  drill: Drill;
  description?: string;
  isChecked: boolean;
  onToggle(drillId: string): void;
}

export function DrillCheckbox({
  drill,
  description,
  isChecked,
  onToggle,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={t(`drills.${drill.id}.name`)}
      description={description}
      onPress={() => onToggle(drill.id)}
      trailing={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? colors.accentText : colors.fieldBorder}
        />
      }
    />
  );
}
