import type {Form} from '../../../algebra/check/types';
import type {Problem} from '../../../course/problem';
import {t} from '../../../i18n';

const ASKS_TO_ROUND = /\b(round to|nearest)\b/i;

function isRounded(form: Form): form is `rounded-${number}` {
  return form.startsWith('rounded-');
}

/** A reminder of the form that Check asks for, unless the problem's own words give it. */
export function formNote({
  expected,
  title,
  text,
  math,
  stages,
}: Problem): string | undefined {
  const form = expected.kind === 'typed' ? expected.form : 'any';
  if (form === 'any' || form === 'solved-for' || form === 'factored') {
    return undefined;
  }
  if (form === 'lowest-terms' && !math?.includes('/')) {
    return undefined;
  }
  if (form === 'simplified' && stages.length === 0) {
    return undefined;
  }
  if (isRounded(form) && ASKS_TO_ROUND.test(text ?? '')) {
    return undefined;
  }
  const note = isRounded(form)
    ? t('practice.forms.rounded', {count: Number(form.split('-')[1])})
    : t(`practice.forms.${form}`);
  return title.toLowerCase().includes(note.toLowerCase()) ? undefined : note;
}
