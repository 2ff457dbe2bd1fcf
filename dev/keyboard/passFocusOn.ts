const FIRST_CONTROL = `:is([role=radio], [data-testid=board-buttons] button):not([aria-disabled=true])`;

/** Where nothing is typed, the unseen input hands the focus to the first option or board button. */
export function passFocusOn({target}: FocusEvent) {
  const isUnseenInput =
    target instanceof HTMLElement &&
    target.matches('[data-keyboard] input[inputmode=none]');
  if (isUnseenInput) {
    target.parentElement
      ?.querySelector<HTMLElement>(FIRST_CONTROL)
      ?.focus({preventScroll: true});
  }
}
