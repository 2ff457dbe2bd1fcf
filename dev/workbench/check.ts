import {judge} from '../../src/algebra/check/judge';
import type {Form, Verdict} from '../../src/algebra/check/types';

interface CheckInput {
  expected: string;
  form: Form;
  typed: string;
}

export function check({expected, form, typed}: CheckInput): Verdict['kind'] {
  return judge({answer: expected, form}, typed).kind;
}
