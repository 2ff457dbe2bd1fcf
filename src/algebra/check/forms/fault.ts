import type {Message} from '../../../i18n';
import type answers from '../../../i18n/locales/en/answers.json';

/** What keeps a right value from being in the form that was asked for. */
export type Fault =
  Exclude<keyof typeof answers.form, `round_${string}`> | 'round';

export function describeFault(
  fault: Fault,
  values?: Message['values'],
): Message {
  return {key: `answers.form.${fault}`, ...(values && {values})};
}

export function firstFault<Item>(
  items: readonly Item[],
  faultOf: (item: Item) => Fault | undefined,
): Fault | undefined {
  for (const item of items) {
    const fault = faultOf(item);
    if (fault) return fault;
  }
  return undefined;
}
