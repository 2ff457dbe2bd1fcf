import type {Controls} from './createControls';
import type {PracticeView, ShownParts} from './view';

/** What Back closes first. With nothing to close, Back leaves the screen. */
export function stepBackFrom(
  view: PracticeView,
  shown: ShownParts,
  canHideKeypad: boolean,
  controls: Controls,
): (() => void) | undefined {
  if (view.isScratching) {
    return controls.closeScratchpad;
  }
  if (shown.radio || shown.why) {
    return controls.closeHelp;
  }
  if (view.asking || view.field !== 'answer') {
    return controls.backToAnswer;
  }
  return shown.keypad && canHideKeypad ? controls.showMoves : undefined;
}
