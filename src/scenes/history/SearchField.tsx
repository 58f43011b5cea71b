import {useState, type ReactElement} from 'react';
import {TextInput} from 'react-native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Stack';
import {useTranslation} from 'i18n/useTranslation';
import {useFontProps} from 'theme/textScale';
import {colors} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {styles} from './styles';

interface Props {
  value: string;
  onChange(value: string): void;
}

export function SearchField({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const font = useFontProps('label', 'regular', LIMITED_TEXT_SCALE);
  const {fontFamily, fontSize} = font.style;
  return (
    <Row style={[styles.search, isFocused && styles.focusedSearch]}>
      <Icon name="magnify" color={colors.textSecondary} />
      <TextInput
        aria-label={t('history.search')}
        placeholder={t('history.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        allowFontScaling={font.allowFontScaling}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        value={value}
        onChangeText={onChange}
        style={[styles.searchInput, {fontFamily, fontSize}]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.textSecondary}
          accessibilityLabel={t('history.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}
