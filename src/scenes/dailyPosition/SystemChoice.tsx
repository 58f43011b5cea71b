import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from 'components/Button';
import {TouchableCard} from 'components/Card';
import {OptionSheet, type Option} from 'components/OptionSheet';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {useIsTextLarge} from 'theme/textScale';
import {colors} from 'theme/tokens';

interface Props {
  onChoose(systemId: SystemId): void;
}

function useSystemOptions(): Option<SystemId>[] {
  const {t} = useTranslation();
  return SYSTEM_IDS.map(value => ({
    value,
    label: t(`common.systems.${value}`),
    description: t(`solve.summaries.${value}`),
  }));
}

/** The puzzle's question, with every system and its route. */
export function SystemGrid({onChoose}: Props): ReactElement {
  const {t} = useTranslation();
  const options = useSystemOptions();
  const flexBasis = useIsTextLarge() ? '100%' : '40%';
  return (
    <>
      <Stack gap="xxs">
        <Text variant="title" role="heading">
          {t('daily.question')}
        </Text>
        <Text tone="secondary">{t('daily.instructions')}</Text>
      </Stack>
      <Row align="stretch" isWrapping>
        {options.map(({value, label, description}) => (
          <TouchableCard
            key={value}
            accessibilityLabel={`${label}, ${description}`}
            onPress={() => onChoose(value)}
            style={[styles.option, {flexBasis}]}>
            <Text variant="label" weight="extraBold">
              {label}
            </Text>
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          </TouchableCard>
        ))}
      </Row>
    </>
  );
}

/** The chosen system with its formula, and a button to change it. */
export function SystemPicker({
  systemId,
  onChoose,
}: Props & {systemId: SystemId}): ReactElement {
  const {t} = useTranslation();
  const {formatFormula} = useSystemText();
  const options = useSystemOptions();
  const [isOpen, setIsOpen] = useState(false);
  const isTextLarge = useIsTextLarge();
  const Layout = isTextLarge ? Stack : Row;
  return (
    <Layout>
      <Stack gap="none" isFlexible={!isTextLarge}>
        <Text variant="label" weight="extraBold" role="heading">
          {t(`common.systems.${systemId}`)}
        </Text>
        <Text tone="secondary">{formatFormula(systemId)}</Text>
      </Stack>
      <Button
        isCompact
        variant="secondary"
        label={t('daily.changeSystem')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.system')}
          options={options}
          value={systemId}
          onChange={onChoose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    gap: 0,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
});
