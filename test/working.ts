import {MOVE_IDS} from '../src/algebra/moves/ids';
import {advance, startWork} from '../src/climb/work/advance';
import {shownLine} from '../src/climb/work/help';
import {offersFor} from '../src/climb/work/offers';
import {completeSketch} from '../src/course/complete';
import {solveFor} from '../src/course/kit';
import {skillById} from '../src/course/route';

const ANY_METHOD = {allowedMoves: [...MOVE_IDS], extraKeys: []};

/** Work on a problem of the test's own, by a skill's method or by any. */
export function workOn(sketch, {mode = 'practice', skill} = {}) {
  const method = skill ? skillById(skill) : ANY_METHOD;
  return startWork(completeSketch(sketch, method), mode);
}

export function solving(equation, answer, options) {
  const skill = 'variables-both-sides';
  return workOn(solveFor('x', equation, answer), {skill, ...options});
}

export function move(work, label, reply) {
  const offer = offersFor(work).find(one => one.label.includes(label));
  if (!offer) throw new Error(`"${label}" is not on offer.`);
  return advance(work, {type: 'move', offer, reply});
}

export const check = (work, text) =>
  advance(work, {type: 'check', response: {kind: 'typed', text}});

export const write = (work, text) => advance(work, {type: 'own-line', text});

export const hint = work => advance(work, {type: 'hint'});

export const linesOf = work => work.steps.map(step => shownLine(work, step));
