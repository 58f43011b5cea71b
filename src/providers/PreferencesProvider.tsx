import {
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one call that the app shares.
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useAppSelector} from 'data/hooks';
import {selectSettings} from 'data/settings/slice';
import {useDeviceLanguage} from 'hooks/useDeviceLanguage';
import {createI18n} from 'i18n/createI18n';
import {createFormatter, getDefaultNotation} from 'i18n/formatter';
import {FormatterContext} from 'i18n/useFormatter';
import {TranslationContext} from 'i18n/useTranslation';
import {TextScaleContext} from 'theme/textScale';

/** Applies the language, diamond notation and text size settings. */
export function PreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const deviceLanguage = useDeviceLanguage();
  const {fontScale} = useWindowDimensions();
  const settings = useAppSelector(selectSettings);
  const language = settings.language ?? deviceLanguage;
  const notation = settings.notation ?? getDefaultNotation(language);
  const formatter = useMemo(
    () => createFormatter(language, notation),
    [language, notation],
  );
  const [i18n] = useState(() => createI18n(language));
  const translation = useTranslation('translation', {i18n});

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <TranslationContext value={translation}>
      <FormatterContext value={formatter}>
        <TextScaleContext value={fontScale * settings.textScale}>
          {children}
        </TextScaleContext>
      </FormatterContext>
    </TranslationContext>
  );
}
