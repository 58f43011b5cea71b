import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {selectAccount} from 'data/account/slice';
import {useAppSelector} from 'data/hooks';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useServices} from 'services/ServicesContext';
import {IconCircle} from './IconCircle';
import {SignedInCard} from './SignedInCard';

/** The account card of Settings. A build without a server has none. */
export function AccountSection(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {apiUrl} = useServices();
  const {user, session} = useAppSelector(selectAccount);
  if (apiUrl === null) {
    return null;
  }
  if (session === 'signedIn' && user !== null) {
    return <SignedInCard email={user.email} />;
  }
  const isExpired = session === 'expired';
  const state = isExpired ? 'expired' : 'signedOut';
  return (
    <Card variant={isExpired ? 'accent' : 'plain'}>
      <Row gap="sm">
        <IconCircle
          icon={isExpired ? 'cloud-alert-outline' : 'cloud-sync-outline'}
        />
        <Stack isFlexible>
          <Text variant="label" weight="extraBold" role="heading">
            {t(`account.${state}.title`)}
          </Text>
        </Stack>
      </Row>
      <Text tone="secondary">{t(`account.${state}.message`)}</Text>
      <Button
        label={t('account.signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}
