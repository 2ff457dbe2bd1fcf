import {parse} from '../algebra/syntax/parse';
import type {Notation} from '../algebra/syntax/tree';
import {letters} from '../algebra/syntax/walk';
import type {Sketch, WrittenHints} from './kit/sketch';
import type {HintLevels, Problem} from './problem';
import {mathIn} from './prompt';
import type {Skill} from './route';

/** The letters that the prompt names, with the one solved for first. */
function keypadLetters({title, text = '', math, expected}: Sketch): string[] {
  const shown: Notation[] = [...mathIn(title), ...mathIn(text)];
  if (math) shown.push(math);
  const named = letters(...shown.map(parse));
  const typable = named.filter(name => /^[a-z]$/i.test(name));
  const unknown = expected.kind === 'typed' ? expected.unknown : undefined;
  return [...new Set(unknown ? [unknown, ...typable] : typable)];
}

function hintLevels({aim, advice, next, line}: WrittenHints): HintLevels {
  return [{text: aim}, {text: advice}, {text: next, line}];
}

/** Adds to a sketch what all the problems of its skill share. */
export function completeSketch(
  sketch: Sketch,
  {allowedMoves, extraKeys}: Pick<Skill, 'allowedMoves' | 'extraKeys'>,
): Problem {
  const {hints, hasNothingToChoose, ...parts} = sketch;
  const {stages = [], ending = [], mistakes = []} = parts;
  const hasMoves = stages.length > 0 && !hasNothingToChoose;
  return {
    ...parts,
    stages,
    ending,
    mistakes,
    extraKeys,
    letters: keypadLetters(sketch),
    moves: hasMoves ? allowedMoves : [],
    hints: hints && hintLevels(hints),
  };
}
