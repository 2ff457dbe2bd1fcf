import {EXPRESSION_RULES, SIMPLIFYING} from './expressions';
import {FACTORING, FACTORING_RULES} from './factoring';
import type {MoveId} from './ids';
import {SOLVING_PLANNER, SOLVING_RULES} from './solving';
import type {Move, Planner, Rule, Rules, Task} from './types';

const FAMILIES: Rules[] = [EXPRESSION_RULES, SOLVING_RULES, FACTORING_RULES];

export const PLANNERS: Partial<Record<Task, Planner>> = {
  evaluate: SIMPLIFYING,
  simplify: SIMPLIFYING,
  expand: SIMPLIFYING,
  factor: FACTORING,
  solve: SOLVING_PLANNER,
};

export function rulesWithId(id: MoveId): Rule[] {
  return FAMILIES.flatMap(rules => rules[id] ?? []);
}

export function ruleFor(move: Move): Rule {
  for (const rules of FAMILIES) {
    const rule = rules[move.id];
    if (rule && (rule.owns?.(move) ?? true)) return rule;
  }
  throw new Error(`No rule makes the move ${move.id}`);
}
