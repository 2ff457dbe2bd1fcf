import {NavigationContainer} from '@react-navigation/native';
import {Screens} from './Screens';

export function Launch() {
  return (
    <NavigationContainer documentTitle={{enabled: false}}>
      <Screens />
    </NavigationContainer>
  );
}
