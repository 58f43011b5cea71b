import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {AboutScene} from 'scenes/about';
import {CalibrationScene} from 'scenes/calibration';
import {CameraAlignScene} from 'scenes/cameraAlign';
import {DailyPositionScene} from 'scenes/dailyPosition';
import {DrillScene} from 'scenes/drill';
import {DrillSetScene} from 'scenes/drillSet';
import {GameFormScene} from 'scenes/gameForm';
import {GoalFormScene} from 'scenes/goalForm';
import {LiveGameScene} from 'scenes/liveGame';
import {PositionFormScene} from 'scenes/positionForm';
import {SettingsScene} from 'scenes/settings';
import {SignInScene} from 'scenes/signIn';
import {SystemDetailScene} from 'scenes/systemDetail';
import {TableOffsetScene} from 'scenes/tableOffset';
import {TableProfileFormScene} from 'scenes/tableProfileForm';
import {TableProfilesScene} from 'scenes/tableProfiles';
import {CompareScene} from 'scenes/compare';
import {SolutionScene} from 'scenes/solution';
import {WhatIfScene} from 'scenes/whatIf';
import {useServices} from 'services/ServicesContext';
import {navigationTheme} from 'theme/libraryThemes';
import type {StackParams} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const {crashReporter} = useServices();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const isMotionReduced = useReducedMotion();

  function recordCurrentRoute(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporter.recordNavigation(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={recordCurrentRoute}
      onStateChange={recordCurrentRoute}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // iOS 26 would take a drag on a diagram, slider or photo for a back swipe.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Solution" component={SolutionScene} />
        <Stack.Screen name="Compare" component={CompareScene} />
        <Stack.Screen name="WhatIf" component={WhatIfScene} />
        <Stack.Screen name="CameraAlign" component={CameraAlignScene} />
        <Stack.Screen name="DailyPosition" component={DailyPositionScene} />
        <Stack.Screen name="Drill" component={DrillScene} />
        <Stack.Screen name="DrillSet" component={DrillSetScene} />
        <Stack.Screen name="SignIn" component={SignInScene} />
        <Stack.Screen name="TableProfiles" component={TableProfilesScene} />
        <Stack.Screen
          name="TableProfileForm"
          component={TableProfileFormScene}
        />
        <Stack.Screen name="TableOffset" component={TableOffsetScene} />
        <Stack.Screen name="Calibration" component={CalibrationScene} />
        <Stack.Screen name="SystemDetail" component={SystemDetailScene} />
        <Stack.Screen name="About" component={AboutScene} />
        <Stack.Screen name="Settings" component={SettingsScene} />
        <Stack.Screen name="LiveGame" component={LiveGameScene} />
        <Stack.Screen name="GameForm" component={GameFormScene} />
        <Stack.Screen name="GoalForm" component={GoalFormScene} />
        <Stack.Screen name="PositionForm" component={PositionFormScene} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
