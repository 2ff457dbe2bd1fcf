import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {SetMode} from '../climb/types';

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

  TestResult: undefined;
  WindowSummary: undefined;
  /** One problem of the finished test or Weather Window. */
  Review: {mode: SetMode; index: number};
  Patches: undefined;
  Certificate: undefined;

  Unlock: undefined;
  Settings: undefined;
  Credits: undefined;
};

export type ScreenName = keyof StackParams;

export type RouteProps<Name extends ScreenName> = NativeStackScreenProps<
  StackParams,
  Name
>;
