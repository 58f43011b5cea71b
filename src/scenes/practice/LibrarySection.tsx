import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {CardList} from 'components/CardList';
import {DrillCard} from 'components/DrillCard';
import {EmptyState} from 'components/EmptyState';
import {OptionSheet, type Option} from 'components/OptionSheet';
import {Row, Stack} from 'components/Stack';
import {listSystemDrills, type Drill} from 'domain/drills/catalogue';
import {DRILL_LEVELS, type DrillLevel} from 'domain/drills/levels';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {useTranslation} from 'i18n/useTranslation';
import {styles} from './styles';

interface FilterProps<Value> {
  title: string;
  /** The label of the null value, which filters nothing out. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function Filter<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    options.find(option => option.value === value)?.label ?? allLabel;
  return (
    <>
      <Button
        isCompact
        isFlexible
        variant="secondary"
        icon={value === null ? 'chevron-down' : 'filter'}
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={title}
          options={[{value: null, label: allLabel}, ...options]}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function renderDrill({item}: {item: Drill}): ReactElement {
  return (
    <View style={styles.listItem}>
      <DrillCard drill={item} />
    </View>
  );
}

export function LibrarySection(): ReactElement {
  const {t} = useTranslation();
  const [level, setLevel] = useState<DrillLevel | null>(null);
  const [systemId, setSystemId] = useState<SystemId | null>(null);
  const drills = useMemo(
    () =>
      (systemId ? [systemId] : SYSTEM_IDS)
        .flatMap(listSystemDrills)
        .filter(drill => level === null || drill.level === level),
    [level, systemId],
  );
  return (
    <Stack isFlexible>
      <Row align="stretch">
        <Filter
          title={t('practice.filters.level')}
          allLabel={t('practice.filters.allLevels')}
          options={DRILL_LEVELS.map(value => ({
            value,
            label: t(`practice.levels.${value}`),
          }))}
          value={level}
          onChange={setLevel}
        />
        <Filter
          title={t('common.system')}
          allLabel={t('practice.filters.allSystems')}
          options={SYSTEM_IDS.map(value => ({
            value,
            label: t(`common.systems.${value}`),
          }))}
          value={systemId}
          onChange={setSystemId}
        />
      </Row>
      {/* The key returns the list to its top when a filter changes. */}
      <CardList
        key={`${level}-${systemId}`}
        data={drills}
        keyExtractor={drill => drill.id}
        renderItem={renderDrill}
        ListEmptyComponent={
          <EmptyState
            icon="filter-off-outline"
            title={t('practice.filters.emptyTitle')}
            message={t('practice.filters.emptyMessage')}>
            <Button
              label={t('practice.filters.showAllLevels')}
              onPress={() => setLevel(null)}
            />
          </EmptyState>
        }
      />
    </Stack>
  );
}
