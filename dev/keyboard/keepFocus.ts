/** Most recent last. */
let visited: HTMLElement[] = [];
let check = 0;

const canHoldFocus = (element: Element) =>
  element !== document.body &&
  element.checkVisibility() &&
  !element.matches(':disabled');

function startOfScreen() {
  const [start] = ['[role=heading]', 'button'].flatMap(selector =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(canHoldFocus),
  );
  if (start && !start.hasAttribute('tabindex')) {
    start.tabIndex = -1;
  }
  return start;
}

function recoverFocus() {
  const {activeElement} = document;
  const isLost = !activeElement || !canHoldFocus(activeElement);
  if (isLost && visited.length > 0 && document.hasFocus()) {
    const heir = visited.filter(canHoldFocus).at(-1) ?? startOfScreen();
    heir?.focus({preventScroll: true});
  }
}

/**
 * When the focused control goes away, a phone moves the focus on and a browser
 * drops it. This takes it back to where it last was, or to a new screen's heading.
 */
export function keepFocus() {
  document.addEventListener('focusin', ({target}) => {
    if (target instanceof HTMLElement) {
      const others = visited.filter(old => old.isConnected && old !== target);
      visited = [...others, target];
    }
  });
  new MutationObserver(() => {
    cancelAnimationFrame(check);
    // After the frame, when looking costs no pass over the styles.
    check = requestAnimationFrame(() => setTimeout(recoverFocus));
  }).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['disabled'],
  });
}
