import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {DRILLS} from 'domain/drills/catalogue';
import {useTranslation} from 'i18n/useTranslation';
import {PRELOADING_NAVIGATOR_PROPS} from 'navigation/preload';
import {LibrarySection} from './LibrarySection';
import {PlanSection} from './PlanSection';
import {SetsSection} from './SetsSection';
import {styles} from './styles';

const SECTIONS = [
  {name: 'PracticePlan', labelKey: 'plan', component: PlanSection},
  {name: 'PracticeSets', labelKey: 'sets', component: SetsSection},
  {name: 'PracticeLibrary', labelKey: 'library', component: LibrarySection},
] as const;

// A navigator keeps each section's filters and scroll offset.
const Sections = createBottomTabNavigator();

function SectionBar({state, navigation}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.sectionBar}>
      <SegmentedControl
        accessibilityLabel={t('common.tabs.Practice')}
        options={SECTIONS.map(({name, labelKey}) => ({
          value: name,
          label: t(`practice.sections.${labelKey}`, {total: DRILLS.length}),
        }))}
        value={SECTIONS[state.index].name}
        onChange={name => navigation.navigate(name)}
      />
    </View>
  );
}

export function PracticeScene(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.Practice')} isScrollable={false}>
      <Sections.Navigator
        backBehavior="none"
        tabBar={props => <SectionBar {...props} />}
        screenLayout={PRELOADING_NAVIGATOR_PROPS.screenLayout}
        screenOptions={{
          ...PRELOADING_NAVIGATOR_PROPS.screenOptions,
          tabBarPosition: 'top',
        }}>
        {SECTIONS.map(({name, component}) => (
          <Sections.Screen key={name} name={name} component={component} />
        ))}
      </Sections.Navigator>
    </Screen>
  );
}
