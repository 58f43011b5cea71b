import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {spacing} from 'theme/tokens';

interface Props {
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** Replaces the whole app, navigation included, after a failure. */
export function FailureScreen({
  title,
  message,
  actionLabel,
  onAction,
}: Props): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-outline" title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, padding: spacing.md},
});
