import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {IconName} from 'components/Icon';
import {Screen} from 'components/Screen';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n/useTranslation';
import {IconCircle} from 'scenes/account/IconCircle';
import {spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

/** In a lower window, the large introduction would push the field behind the keyboard. */
const MIN_SPACIOUS_HEIGHT = 760;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  icon,
  title,
  message,
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isSpacious = useWindowDimensions().height >= MIN_SPACIOUS_HEIGHT;
  return (
    <Screen title={t('account.signIn.title')} leading="back" footer={footer}>
      <Stack gap="md" style={styles.content}>
        <Stack gap="xs" align="center">
          {isSpacious && <IconCircle icon={icon} size={64} />}
          <Text
            variant={isSpacious ? 'heading' : 'title'}
            role="heading"
            align="center"
            maxScale={LIMITED_TEXT_SCALE}>
            {title}
          </Text>
          <Text tone="secondary" align="center" style={styles.message}>
            {message}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.xs},
  message: {alignSelf: 'stretch'},
});
