import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import logo from 'assets/logo.png';
import {Card} from 'components/Card';
import {Collapsible} from 'components/Collapsible';
import {Screen} from 'components/Screen';
import {Stack} from 'components/Stack';
import {SourceLink} from 'components/SystemSources';
import {Text} from 'components/Text';
import {SOURCES} from 'domain/systems/sources';
import {useTranslation} from 'i18n/useTranslation';
import {radii, spacing} from 'theme/tokens';
import about from './about.json';
import {LicenseList} from './LicenseList';

export function AboutScene(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.about.title')} leading="back">
      <Stack gap="xxs" align="center" style={styles.identity}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <Text variant="heading">Railsight</Text>
        <Text weight="bold">
          {t('settings.about.version', {version: about.version})}
        </Text>
        <Text tone="secondary" align="center">
          {t('settings.about.tagline')}
        </Text>
      </Stack>
      <Card title={t('settings.about.translations')}>
        <Text tone="secondary">{t('settings.about.translationsMessage')}</Text>
      </Card>
      <Collapsible icon="book-open-variant" title={t('settings.about.sources')}>
        {Object.values(SOURCES).map(source => (
          <SourceLink key={source.url} source={source} />
        ))}
      </Collapsible>
      <Collapsible icon="format-font" title={t('settings.about.fonts')}>
        <LicenseList licenses={about.fonts} />
      </Collapsible>
      <Collapsible icon="package-variant" title={t('settings.about.libraries')}>
        <LicenseList licenses={about.libraries} />
      </Collapsible>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {paddingVertical: spacing.sm},
  logo: {width: 88, height: 88, borderRadius: radii.header},
});
