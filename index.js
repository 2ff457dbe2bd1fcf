// First, because uuid needs it.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {acceptBackgroundEvents} from './native/reminders';
import {services} from './native/services';

function Upslope() {
  return <App services={services} />;
}

acceptBackgroundEvents();
AppRegistry.registerComponent(name, () => Upslope);
