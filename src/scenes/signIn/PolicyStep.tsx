import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card, TouchableCard} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {selectAccount, type LocalRecordPolicy} from 'data/account/slice';
import {useAppSelector} from 'data/hooks';
import {selectUnsyncedCount} from 'data/sync/selectors';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {addEmailBreakPoint} from 'i18n/addBreakPoints';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {colors} from 'theme/tokens';
import {StepScreen} from './StepScreen';
import type {SignInViewModel} from './useSignInViewModel';

const POLICIES: LocalRecordPolicy[] = ['merge', 'replace'];

interface Props {
  model: SignInViewModel;
  email: string;
}

export function PolicyStep({model, email}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  // The owner changes on sign-in, while this screen is still sliding out.
  const [owner] = useState(useAppSelector(selectAccount).user);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const [selectedPolicy, setSelectedPolicy] = useState(POLICIES[0]);
  useAnnouncement(model.error ?? null);

  function renderOption(policy: LocalRecordPolicy): ReactElement {
    const isSelected = policy === selectedPolicy;
    const title = t(`account.policy.${policy}.title`);
    const description = t(`account.policy.${policy}.description`, {
      email: addEmailBreakPoint(email),
    });
    const warning =
      policy === 'replace' &&
      unsyncedCount > 0 &&
      t('account.policy.unsynced', {
        count: unsyncedCount,
        number: formatNumber(unsyncedCount),
      });
    return (
      <TouchableCard
        key={policy}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={[title, description, warning]
          .filter(Boolean)
          .join(', ')}
        variant={isSelected ? 'accent' : 'plain'}
        onPress={() => setSelectedPolicy(policy)}>
        <Row gap="sm" align="flex-start">
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? colors.accentText : colors.fieldBorder}
          />
          <Stack gap="xxs" isFlexible>
            <Text variant="label">{title}</Text>
            <Text tone="secondary">{description}</Text>
            {warning && (
              <Text tone="warning" weight="bold">
                {warning}
              </Text>
            )}
          </Stack>
        </Row>
      </TouchableCard>
    );
  }

  return (
    <StepScreen
      icon="account-switch-outline"
      title={t('account.policy.title')}
      message={t('account.policy.message', {
        email: owner && addEmailBreakPoint(owner.email),
      })}
      footer={
        <Button
          label={t(`account.policy.${selectedPolicy}.action`)}
          isBusy={model.activeTask !== null}
          onPress={() => model.applyPolicy(selectedPolicy)}
        />
      }>
      {model.error !== undefined && (
        <Card variant="warning" role="alert">
          <Text tone="warning">{model.error}</Text>
        </Card>
      )}
      <Stack role="radiogroup" aria-label={t('account.policy.title')}>
        {POLICIES.map(renderOption)}
      </Stack>
    </StepScreen>
  );
}
