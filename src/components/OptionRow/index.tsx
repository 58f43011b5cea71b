import {useState, type ReactElement} from 'react';
import type {IconName} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {OptionSheet, type Option} from 'components/OptionSheet';

interface Props<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the chosen option, and opens a sheet to change it. */
export function OptionRow<Value>({icon, ...props}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const option = props.options.find(({value}) => value === props.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        description={[option?.label, option?.description]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
