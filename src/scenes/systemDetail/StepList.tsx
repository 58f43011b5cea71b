import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, Stack} from 'components/Stack';
import {ROLE_COLORS} from 'components/TableDiagram/SystemNumbers';
import {Text} from 'components/Text';
import {useIsTextLarge} from 'theme/textScale';
import {colors, radii, spacing} from 'theme/tokens';
import type {LessonStep} from './useLessonText';

const NUMBER_SIZE = 26;

/** Numbered steps. Each result is tagged like its marker on the diagram. */
export function StepList({
  steps,
}: {
  steps: readonly LessonStep[];
}): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Stack gap="md">
      {steps.map(({title, text, valueText, role}, index) => (
        <Stack key={title} gap="xxs">
          <Row isWrapping={isTextLarge}>
            <View style={styles.number}>
              <Text weight="black" tone="accent" maxScale={1}>
                {index + 1}
              </Text>
            </View>
            <Text
              variant="label"
              style={isTextLarge ? styles.wrappingTitle : styles.title}>
              {title}
            </Text>
            {valueText !== undefined && (
              <View
                style={[
                  styles.tag,
                  {backgroundColor: role ? ROLE_COLORS[role] : colors.silver},
                ]}>
                <Text variant="label" weight="black" tone="inverse">
                  {valueText}
                </Text>
              </View>
            )}
          </Row>
          <Text tone="secondary" style={!isTextLarge && styles.text}>
            {text}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  title: {flex: 1},
  wrappingTitle: {maxWidth: '100%'},
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  text: {paddingLeft: NUMBER_SIZE + spacing.xs},
});
