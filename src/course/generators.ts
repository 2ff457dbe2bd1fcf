import type {SkillGenerator} from './kit';
import {generators as foundations} from './legs/01-foundations/generators';
import {generators as language} from './legs/02-language/generators';
import {generators as equations} from './legs/03-equations/generators';
import {generators as inequalities} from './legs/04-inequalities/generators';
import {generators as functions} from './legs/05-functions/generators';
import {generators as linesAndData} from './legs/06-lines-and-data/generators';
import {generators as systems} from './legs/07-systems/generators';
import {generators as exponents} from './legs/08-exponents/generators';
import {generators as polynomials} from './legs/09-polynomials/generators';
import {generators as factoring} from './legs/10-factoring/generators';
import {generators as quadratics} from './legs/11-quadratics/generators';
import {generators as radicals} from './legs/12-radicals/generators';
import {skillById} from './route';

// Behind functions, so that the phone evaluates a leg only when it is played.
const BY_LEG: (() => Record<string, SkillGenerator>)[] = [
  () => foundations,
  () => language,
  () => equations,
  () => inequalities,
  () => functions,
  () => linesAndData,
  () => systems,
  () => exponents,
  () => polynomials,
  () => factoring,
  () => quadratics,
  () => radicals,
];

export function generatorFor(skillId: string): SkillGenerator {
  const {legIndex} = skillById(skillId);
  const generator = BY_LEG[legIndex - 1]?.()[skillId];
  if (!generator) {
    throw new Error(`There is no generator for "${skillId}".`);
  }
  return generator;
}
