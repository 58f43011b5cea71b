import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n/useTranslation';
import {colors, spacing} from 'theme/tokens';

interface Props {
  name: string;
  description: string;
  isChosen: boolean;
  onChoose(): void;
  onEdit(): void;
}

export function ProfileRow({
  name,
  description,
  isChosen,
  onChoose,
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card variant={isChosen ? 'accent' : 'plain'} style={styles.card}>
      <Touchable
        role="radio"
        aria-checked={isChosen}
        accessibilityLabel={`${name}, ${description}`}
        onPress={onChoose}
        style={styles.choice}>
        <Icon
          name={isChosen ? 'check-circle' : 'circle-outline'}
          color={isChosen ? colors.accentText : colors.fieldBorder}
        />
        <Stack gap="none" isFlexible>
          <Text variant="label">{name}</Text>
          <Text tone="secondary">{description}</Text>
        </Stack>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        color={colors.textSecondary}
        accessibilityLabel={t('tables.editNamed', {name})}
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xxs,
    overflow: 'hidden',
  },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
