import type {ReactElement} from 'react';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {styles} from './styles';

interface Props {
  label: string;
  value: string;
}

export function StatisticTile({label, value}: Props): ReactElement {
  return (
    <Stack accessible gap="none" align="center" style={styles.tile}>
      <Text variant="label" weight="black">
        {value}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}
