import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {HistoryScene} from 'scenes/history';
import {HomeScene} from 'scenes/home';
import {PracticeScene} from 'scenes/practice';
import {ProgressScene} from 'scenes/progress';
import {SolveScene} from 'scenes/solve';
import {PRELOADING_NAVIGATOR_PROPS} from './preload';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      {...PRELOADING_NAVIGATOR_PROPS}>
      <Tabs.Screen name="Home" component={HomeScene} />
      <Tabs.Screen name="Solve" component={SolveScene} />
      <Tabs.Screen name="Practice" component={PracticeScene} />
      <Tabs.Screen name="Progress" component={ProgressScene} />
      <Tabs.Screen name="History" component={HistoryScene} />
    </Tabs.Navigator>
  );
}
