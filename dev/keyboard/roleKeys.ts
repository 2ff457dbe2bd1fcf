const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function neighborOf(option: HTMLElement, step: number) {
  const group = option.closest('[role=radiogroup], [role=tablist]');
  const options = [
    ...(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? []),
  ];
  return options.at((options.indexOf(option) + step) % options.length);
}

function chosenBy(key: string, focused: HTMLElement) {
  if (key === ' ') {
    return focused;
  }
  const step = STEPS[key];
  return step ? neighborOf(focused, step) : undefined;
}

/** Space and arrows for radios, tabs and switches, which react-native-web gives only Enter. */
export function handleRoleKey(event: KeyboardEvent) {
  const {target, key} = event;
  const hasRole =
    target instanceof HTMLElement &&
    target.matches('[role=radio], [role=tab], [role=switch]');
  const chosen = hasRole && chosenBy(key, target);
  if (chosen) {
    event.preventDefault();
    event.stopPropagation();
    chosen.focus();
    chosen.click();
  }
}
