import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type StackParams = {
  Climbers: undefined;
  /** Renames the climber, or adds one when there is no id. */
  ClimberName: {climberId: string} | undefined;
  Home: undefined;
  RouteMap: undefined;
  Leg: {legIndex: number};
  Logbook: undefined;

  Lesson: {skillId: string};

  Practice: undefined;
  Homework: undefined;

  TestResult: {attemptId: string};
  WindowSummary: undefined;
  Patches: undefined;
  Certificate: undefined;

  Unlock: undefined;
  Settings: undefined;
};

export type ScreenName = keyof StackParams;

export type RouteProps<Name extends ScreenName> = NativeStackScreenProps<
  StackParams,
  Name
>;
