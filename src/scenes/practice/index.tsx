import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {DRILLS} from 'domain/drills/catalogue';
import {LibrarySection} from './LibrarySection';
import {PlanSection} from './PlanSection';
import {SetsSection} from './SetsSection';

const SECTION_NAMES = ['plan', 'sets', 'library'] as const;
const SECTIONS = {
  plan: PlanSection,
  sets: SetsSection,
  library: LibrarySection,
};

export function PracticeScene(): ReactElement {
  const {t} = useTranslation();
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('plan');
  const Section = SECTIONS[sectionName];
  return (
    <Screen title={t('common.tabs.Practice')} isScrollable={false}>
      <SegmentedControl
        accessibilityLabel={t('common.tabs.Practice')}
        options={SECTION_NAMES.map(value => ({
          value,
          label: t(`practice.sections.${value}`, {total: DRILLS.length}),
        }))}
        value={sectionName}
        onChange={setSectionName}
      />
      <Section />
    </Screen>
  );
}
