import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {DrillId} from 'domain/drills/catalogue';
import type {ShotPlan} from 'domain/solver/types';
import type {SystemId} from 'domain/systems/systemIds';

export type TabParams = {
  Home: undefined;
  Solve: undefined;
  Practice: undefined;
  Progress: undefined;
  History: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Solves the editor's setup. The index refers to `listSolutions`. */
  Solution: {solutionIndex?: number} | undefined;
  Compare: {systemId: SystemId};
  WhatIf: {plan: ShotPlan};
  CameraAlign: undefined;
  DailyPosition: undefined;
  Drill: {drillId: DrillId};
  DrillSet: {systemId: SystemId};
  SignIn: undefined;
  TableProfiles: undefined;
  TableProfileForm: {profileId: string} | undefined;
  /** These two change the chosen table profile. */
  TableOffset: {systemId: SystemId};
  Calibration: undefined;
  About: undefined;
  Settings: undefined;
  LiveGame: undefined;
  GameForm: {gameId?: string; isLiveGame?: boolean} | undefined;
  GoalForm: {goalId?: string} | undefined;
  PositionForm: {positionId: string};
  SystemDetail: {systemId: SystemId};
};

export type StackSceneProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type AppNavigation = NativeStackNavigationProp<StackParams>;

/** Actions that a tab does not handle bubble up to the stack. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
