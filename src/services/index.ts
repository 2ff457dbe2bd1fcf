import type {ComponentType, RefObject} from 'react';
import type {View} from 'react-native';
import type {Accessibility} from './accessibility';
import type {Billing} from './billing';
import type {Reminders} from './reminders';
import type {KeyValueStorage} from './storage';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** The local calendar date, as `yyyy-MM-dd`. */
  today(): string;
}

export type SoundName = 'correct' | 'wrong' | 'move' | 'radio' | 'fanfare';

export interface Sounds {
  play(name: SoundName): void;
}

export interface ScreenAwake {
  setAwake(isAwake: boolean): void;
}

export type ImageOutcome = 'done' | 'cancelled';

/** Turns a view into a PNG and hands it on. Rejects when that fails. */
export interface ImageSharing {
  share(view: RefObject<View | null>, name: string): Promise<ImageOutcome>;
  save(view: RefObject<View | null>, name: string): Promise<ImageOutcome>;
}

export interface HtmlViewProps {
  /** A whole page that needs no network. The view fills its parent. */
  html: string;
  /** Sent to the page's window once it has loaded, and at every change. */
  message: string;
  /** Gets what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
}

/** A dialog that is open for as long as it is rendered. Times are `HH:mm`. */
export interface TimePickerProps {
  time: string;
  onPick(time: string): void;
  onDismiss(): void;
}

export interface Locale {
  uses24HourClock(): boolean;
}

/** All that the app needs from its device. The entry point hands it in. */
export interface Services {
  storage: KeyValueStorage;
  billing: Billing;
  reminders: Reminders;
  clock: Clock;
  sounds: Sounds;
  screenAwake: ScreenAwake;
  imageSharing: ImageSharing;
  locale: Locale;
  accessibility: Accessibility;
  HtmlView: ComponentType<HtmlViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
