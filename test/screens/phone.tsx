import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter, Modal} from 'react-native';
import {App} from '../../App';
import {DOUBLE_TAP_MS} from '../../src/config/practice';
import type {Services} from '../../src/services';
import {settle, type TestDevice} from '../store/device';

type Element = typeof screen.root;

const Nothing = () => null;

export const buttons = (name: string | RegExp) =>
  screen.queryAllByRole('button', {name});

/** VoiceOver cannot reach a stop inside another, and TalkBack says it twice. */
function nestedStops(element: Element, isInStop = false): string[] {
  const {props, type, children} = element;
  if (props['aria-hidden']) {
    return [];
  }
  const isStop = typeof type === 'string' && props.accessible === true;
  if (isStop && isInStop) {
    return [props['aria-label'] ?? props.accessibilityLabel ?? type];
  }
  return children.flatMap((child: Element | string) =>
    typeof child === 'string' ? [] : nestedStops(child, isInStop || isStop),
  );
}

/** Lets the storage answer and the guard against double taps lift. */
async function rest() {
  await act(settle);
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_MS));
  expect(nestedStops(screen.root)).toEqual([]);
}

/** The whole app, on a device's stand-ins and whatever that device has saved. */
export async function launch(device: TestDevice) {
  await device.kill();
  const {storage, billing, reminders, clock} = device;
  const phone = {isAwake: false, hasLeftApp: false, heard: [] as string[]};
  const services: Services = {
    storage,
    billing,
    reminders,
    clock,
    sounds: {play: jest.fn()},
    screenAwake: {setAwake: isAwake => (phone.isAwake = isAwake)},
    imageSharing: {share: jest.fn(), save: jest.fn()},
    locale: {uses24HourClock: () => false},
    accessibility: {
      announce: text => phone.heard.push(text),
      textScale: () => 1,
      onTextScaleChange: () => jest.fn(),
    },
    HtmlView: Nothing,
    TimePicker: Nothing,
  };
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {
    phone.hasLeftApp = true;
  });
  render(<App services={services} />);
  await rest();
  return phone;
}

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    const [first] = screen.getAllByRole('button', {name});
    fireEvent.press(first);
    await rest();
  }
}

/** Android gives the press to an open dialog, and otherwise to the app. */
export async function pressBack() {
  const dialog = screen.UNSAFE_queryByType(Modal);
  if (dialog) {
    fireEvent(dialog, 'requestClose');
  } else {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
  await rest();
}
