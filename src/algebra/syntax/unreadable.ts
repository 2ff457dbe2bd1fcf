import type {Message} from '../../i18n';
import type answers from '../../i18n/locales/en/answers.json';

export type Cause = keyof typeof answers.unreadable;

/**
 * Thrown where math cannot be read or is past a bound. It is no `Error`:
 * this is an everyday outcome, and a stack trace costs more than the check.
 */
export class Unreadable {
  readonly fix: Message;

  constructor(cause: Cause, values?: Message['values']) {
    this.fix = {key: `answers.unreadable.${cause}`, ...(values && {values})};
  }
}

/** Runs some math, and hands over what to fix if it is refused. */
export function unlessUnreadable<Result>(
  work: () => Result,
  onRefusal: (fix: Message) => Result,
): Result {
  try {
    return work();
  } catch (thrown) {
    if (thrown instanceof Unreadable) return onRefusal(thrown.fix);
    throw thrown;
  }
}
