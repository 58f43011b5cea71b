import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {colors} from 'theme/tokens';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Also called after a choice. */
  onDismiss(): void;
  footer?: ReactNode;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              description={option.description}
              onPress={() => {
                onChange(option.value);
                sheetProps.onDismiss();
              }}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? colors.accentText : colors.fieldBorder}
                />
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
}
