import {uses24HourClock} from 'react-native-localize';
import type {Services} from '../src/services';
import {accessibility} from './accessibility';
import {billing} from './billing';
import {clock} from './clock';
import {HtmlView} from './HtmlView';
import {imageSharing} from './imageSharing';
import {reminders} from './reminders';
import {screenAwake} from './screenAwake';
import {createSounds} from './sounds';
import {storage} from './storage';
import {TimePicker} from './TimePicker';

export const services: Services = {
  storage,
  accessibility,
  clock,
  locale: {uses24HourClock},
  screenAwake,
  sounds: createSounds(),
  billing,
  reminders,
  imageSharing,
  HtmlView,
  TimePicker,
};
