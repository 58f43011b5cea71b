import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {colors, sizes} from 'theme/tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  useAnnouncement(error ? `${label}, ${error}` : null);
  return (
    <Stack gap="xxs">
      <Text weight="bold" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Row gap="xxs" align="flex-start" role="alert">
          <Icon
            name="alert-circle"
            size={sizes.smallIcon}
            color={colors.warning}
          />
          <Text tone="warning" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({error: {flex: 1}});
