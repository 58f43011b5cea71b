import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';
import {StepScreen} from './StepScreen';
import type {SignInViewModel} from './useSignInViewModel';

const BENEFITS = [
  {name: 'backup', icon: 'shield-check-outline'},
  {name: 'devices', icon: 'tablet-cellphone'},
  {name: 'offline', icon: 'cloud-off-outline'},
] as const;

export function EmailStep({model}: {model: SignInViewModel}): ReactElement {
  const {t} = useTranslation();
  return (
    <StepScreen
      icon="cloud-sync-outline"
      title={t('account.email.title')}
      message={t('account.email.message')}
      footer={
        <Button
          label={t('account.email.send')}
          isBusy={model.activeTask !== null}
          onPress={model.sendCode}
        />
      }>
      <TextField
        label={t('account.email.label')}
        value={model.emailText}
        error={model.error}
        onChangeText={model.changeEmailText}
        onSubmitEditing={model.sendCode}
        placeholder={t('account.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Card>
        {BENEFITS.map(({name, icon}) => (
          <Row key={name} gap="sm">
            <Icon name={icon} color={colors.textSecondary} />
            <Stack isFlexible>
              <Text>{t(`account.email.benefits.${name}`)}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </StepScreen>
  );
}
