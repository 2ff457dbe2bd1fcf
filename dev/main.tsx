import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name} from '../app.json';
import './page.css';
import {services} from './services';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('app'),
  initialProps: {services},
});
