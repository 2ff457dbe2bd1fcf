import {keepFocus} from './keepFocus';
import {passFocusOn} from './passFocusOn';
import {handleRoleKey} from './roleKeys';

/** Does for a keyboard in the browser what a phone's system does by itself. */
export function supportKeyboard() {
  const markUse = (isUsed: boolean) => () =>
    document.body.toggleAttribute('data-keyboard', isUsed);
  document.addEventListener('keydown', markUse(true), {capture: true});
  document.addEventListener('pointerdown', markUse(false), {capture: true});
  document.addEventListener('keydown', handleRoleKey, {capture: true});
  document.addEventListener('focusin', passFocusOn);
  keepFocus();
}
