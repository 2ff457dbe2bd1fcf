import {lessons as foundations} from './legs/01-foundations/lessons';
import {lessons as language} from './legs/02-language/lessons';
import {lessons as equations} from './legs/03-equations/lessons';
import {lessons as inequalities} from './legs/04-inequalities/lessons';
import {lessons as functions} from './legs/05-functions/lessons';
import {lessons as linesAndData} from './legs/06-lines-and-data/lessons';
import {lessons as systems} from './legs/07-systems/lessons';
import {lessons as exponents} from './legs/08-exponents/lessons';
import {lessons as polynomials} from './legs/09-polynomials/lessons';
import {lessons as factoring} from './legs/10-factoring/lessons';
import {lessons as quadratics} from './legs/11-quadratics/lessons';
import {lessons as radicals} from './legs/12-radicals/lessons';
import type {Lesson} from './lesson';

// JSON widens a figure's kind to any string, so each leg's test checks its figures.
const LESSONS = [
  ...foundations,
  ...language,
  ...equations,
  ...inequalities,
  ...functions,
  ...linesAndData,
  ...systems,
  ...exponents,
  ...polynomials,
  ...factoring,
  ...quadratics,
  ...radicals,
] as Lesson[];

export function lessonFor(skillId: string): Lesson {
  const lesson = LESSONS.find(({id}) => id === skillId);
  if (!lesson) {
    throw new Error(`There is no lesson for "${skillId}".`);
  }
  return lesson;
}
