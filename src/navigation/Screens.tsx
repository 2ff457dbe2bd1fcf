import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {DURATION} from '../config/motion';
import {useIsStill} from '../hooks/useIsStill';
import {CertificateRoute} from './routes/CertificateRoute';
import {ClimbersRoute} from './routes/ClimbersRoute';
import {ClimberNameRoute} from './routes/ClimberNameRoute';
import {CreditsRoute} from './routes/CreditsRoute';
import {HomeRoute} from './routes/HomeRoute';
import {HomeworkRoute} from './routes/HomeworkRoute';
import {LogbookRoute} from './routes/LogbookRoute';
import {RouteMapRoute} from './routes/RouteMapRoute';
import {LegRoute} from './routes/LegRoute';
import {LessonRoute} from './routes/LessonRoute';
import {PatchesRoute} from './routes/PatchesRoute';
import {PracticeRoute} from './routes/PracticeRoute';
import {ReviewRoute} from './routes/ReviewRoute';
import {SettingsRoute} from './routes/SettingsRoute';
import {TestResultRoute} from './routes/TestResultRoute';
import {UnlockRoute} from './routes/UnlockRoute';
import {WindowSummaryRoute} from './routes/WindowSummaryRoute';
import type {StackParams} from './types';

const Stack = createNativeStackNavigator<StackParams>();

/** A swipe would interrupt a drawing, or drop what is half typed. */
const NO_SWIPE_BACK = {gestureEnabled: false};

const FADE = {
  animation: 'fade',
  animationDuration: DURATION.reducedFade,
} as const;

/**
 * Metro loads an import where it is first used, so `getComponent` keeps a
 * screen's code from running until that screen opens.
 */
export function Screens() {
  const transition = useIsStill() ? FADE : undefined;
  return (
    <Stack.Navigator screenOptions={{headerShown: false, ...transition}}>
      <Stack.Screen name="Climbers" getComponent={() => ClimbersRoute} />
      <Stack.Screen name="ClimberName" getComponent={() => ClimberNameRoute} />
      <Stack.Screen name="Home" getComponent={() => HomeRoute} />
      <Stack.Screen name="RouteMap" getComponent={() => RouteMapRoute} />
      <Stack.Screen name="Leg" getComponent={() => LegRoute} />
      <Stack.Screen name="Logbook" getComponent={() => LogbookRoute} />
      <Stack.Screen name="Lesson" getComponent={() => LessonRoute} />
      <Stack.Screen
        name="Practice"
        getComponent={() => PracticeRoute}
        options={NO_SWIPE_BACK}
      />
      <Stack.Screen
        name="Homework"
        getComponent={() => HomeworkRoute}
        options={NO_SWIPE_BACK}
      />
      <Stack.Screen name="TestResult" getComponent={() => TestResultRoute} />
      <Stack.Screen
        name="WindowSummary"
        getComponent={() => WindowSummaryRoute}
      />
      <Stack.Screen name="Review" getComponent={() => ReviewRoute} />
      <Stack.Screen name="Patches" getComponent={() => PatchesRoute} />
      <Stack.Screen name="Certificate" getComponent={() => CertificateRoute} />
      <Stack.Screen name="Unlock" getComponent={() => UnlockRoute} />
      <Stack.Screen name="Settings" getComponent={() => SettingsRoute} />
      <Stack.Screen name="Credits" getComponent={() => CreditsRoute} />
    </Stack.Navigator>
  );
}
