import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name} from '../app.json';
import {changeConditions, prepareDevice} from './device';
import {supportKeyboard} from './keyboard';
import './page.css';
import {services} from './services';
import {readShortcuts} from './shortcuts';

window.changeDevice = query => {
  changeConditions(readShortcuts(query));
  // The app looks at the device again when it returns to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
};

// A phone has its fonts at hand, and never lays a screen out in others first.
await Promise.all([...document.fonts].map(font => font.load()));
await prepareDevice(readShortcuts(location.search));
// With the shortcuts gone from the address, a reload is a plain relaunch.
history.replaceState(null, '', location.pathname);

supportKeyboard();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('app'),
  initialProps: {services},
});
