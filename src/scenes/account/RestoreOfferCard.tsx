import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Row} from 'components/Stack';
import {dismissRestoreOffer, selectAccount} from 'data/account/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import type {RootState} from 'data/store';
import {selectHasRecords} from 'data/sync/selectors';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useServices} from 'services/ServicesContext';
import {useTextScale} from 'theme/textScale';
import {colors} from 'theme/tokens';
import {LIMITED_TEXT_SCALE} from 'theme/typography';
import {styles} from './styles';

function selectIsRestoreOffered(state: RootState): boolean {
  const {user, isRestoreOfferDismissed} = selectAccount(state);
  return user === null && !isRestoreOfferDismissed && !selectHasRecords(state);
}

/** Renders only on a new install of a build that has a server. */
export function RestoreOfferCard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const {apiUrl} = useServices();
  const isOffered = useAppSelector(selectIsRestoreOffered);
  const isLargeText = useTextScale() > LIMITED_TEXT_SCALE;
  if (apiUrl === null || !isOffered) {
    return null;
  }
  return (
    <Card style={styles.offerCard}>
      <Row gap="none">
        <ListRow
          icon={isLargeText ? undefined : 'cloud-download-outline'}
          title={t('account.offer.title')}
          description={isLargeText ? undefined : t('account.offer.description')}
          trailing={null}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.offerRow}
        />
        <IconButton
          icon="close"
          color={colors.textSecondary}
          accessibilityLabel={t('account.offer.dismiss')}
          onPress={() => dispatch(dismissRestoreOffer())}
        />
      </Row>
    </Card>
  );
}
