import type {ReactElement} from 'react';
import {Text} from 'components/Text';
import type {SystemId} from 'domain/systems/systemIds';
import {useSystemText} from 'i18n/useSystemText';

interface Props {
  systemId: SystemId;
  offset: number;
}

export function OffsetValue({systemId, offset}: Props): ReactElement {
  const {formatOffset} = useSystemText();
  return (
    <Text variant="title" tone={offset === 0 ? 'secondary' : 'gold'}>
      {formatOffset(systemId, offset)}
    </Text>
  );
}
