import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Stack} from 'components/Stack';
import {colors, spacing} from 'theme/tokens';

interface Props {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

export function Collapsible({title, icon, children}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        icon={icon}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.textSecondary}
          />
        }
      />
      {isExpanded && <Stack style={styles.content}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 0},
  content: {paddingBottom: spacing.md},
});
