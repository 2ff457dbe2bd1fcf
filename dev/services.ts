import type {Services} from '../src/services';
import {accessibility} from './adapters/accessibility';
import {clock} from './adapters/clock';
import {HtmlView} from './adapters/HtmlView';
import {imageSharing} from './adapters/imageSharing';
import {locale} from './adapters/locale';
import {screenAwake} from './adapters/screenAwake';
import {sounds} from './adapters/sounds';
import {billing, reminders} from './adapters/standIns';
import {storage} from './adapters/storage';
import {TimePicker} from './adapters/TimePicker';

export const services: Services = {
  storage,
  accessibility,
  clock,
  locale,
  screenAwake,
  sounds,
  billing,
  reminders,
  imageSharing,
  HtmlView,
  TimePicker,
};
