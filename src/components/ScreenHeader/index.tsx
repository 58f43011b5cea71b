import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n/useTranslation';
import {colors, radii, sizes, spacing} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';

export interface ScreenHeaderProps {
  title: string;
  /** `back` and `close` are buttons that leave the screen. */
  leading?: 'back' | 'close' | ReactElement;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none" style={styles.header}>
      <Row gap="none" style={styles.side}>
        {typeof leading === 'string' ? (
          <IconButton
            icon={leading === 'back' ? 'arrow-left' : 'close'}
            accessibilityLabel={t(`common.${leading}`)}
            onPress={navigation.goBack}
          />
        ) : (
          leading
        )}
      </Row>
      <Text
        variant="title"
        role="heading"
        align="center"
        numberOfLines={2}
        maxScale={LIMITED_TEXT_SCALE}
        style={styles.title}>
        {title}
      </Text>
      <Row gap="none" justify="flex-end" style={styles.side}>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.header,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.bar,
    boxShadow: `0 0 12px ${colors.headerGlow}`,
  },
  side: {minWidth: sizes.touchTarget},
  title: {flex: 1},
});
