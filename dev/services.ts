import {storage} from '../native/storage';
import type {Services} from '../src/services';
import {accessibility} from './adapters/accessibility';
import {clock} from './adapters/clock';
import {locale} from './adapters/locale';
import {screenAwake} from './adapters/screenAwake';

export const services = {
  storage,
  accessibility,
  clock,
  locale,
  screenAwake,
} as Services;
