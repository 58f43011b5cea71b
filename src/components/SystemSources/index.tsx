import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {showToast} from 'components/Toast';
import {SYSTEMS} from 'domain/systems/registry';
import type {Source} from 'domain/systems/sources';
import type {SystemId} from 'domain/systems/systemIds';
import {addBreakPoints} from 'i18n/addBreakPoints';
import {useTranslation} from 'i18n/useTranslation';
import {colors, sizes} from 'theme/tokens';

export function SourceLink({source}: {source: Source}): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      role="link"
      title={addBreakPoints(source.author)}
      description={source.title}
      onPress={() =>
        Linking.openURL(source.url).catch(() =>
          showToast('error', t('systems.linkFailed')),
        )
      }
      trailing={
        <Icon
          name="open-in-new"
          size={sizes.smallIcon}
          color={colors.textSecondary}
        />
      }
    />
  );
}

/** Says how well a system's formula is attested, and links to its sources. */
export function SystemSources({systemId}: {systemId: SystemId}): ReactElement {
  const {t} = useTranslation();
  const {evidence, sources} = SYSTEMS[systemId];
  return (
    <Stack gap="xxs">
      <Text>{t(`systems.evidence.${evidence}`)}</Text>
      {sources.map(source => (
        <SourceLink key={source.url} source={source} />
      ))}
    </Stack>
  );
}
