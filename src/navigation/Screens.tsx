import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ClimbersRoute} from './routes/ClimbersRoute';
import type {StackParams} from './types';

const Stack = createNativeStackNavigator<StackParams>();

/**
 * Metro loads an import where it is first used, so `getComponent` keeps a
 * screen's code from running until that screen opens.
 */
export function Screens() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Climbers" getComponent={() => ClimbersRoute} />
    </Stack.Navigator>
  );
}
