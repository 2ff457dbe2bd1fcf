import {followsFrom} from '../../algebra/solver/followsFrom';
import {solve} from '../../algebra/solver';
import {print} from '../../algebra/syntax/print';
import {unlessUnreadable} from '../../algebra/syntax/unreadable';
import {say, t, type Sentence} from '../../i18n';
import {checkResponse} from './check';
import {diagnoseLine} from './diagnosis';
import {isFinalAnswer} from './finalAnswer';
import {placeOf} from './place';
import {addStep} from './steps';
import {readTypedLine} from './typedLine';
import type {Work} from './types';

function refuse(work: Work, text: Sentence): Work {
  return {...work, feedback: {kind: 'refused-line', text}};
}

/** Adds a line that the climber typed, if it follows from the one above. */
export function writeOwnLine(work: Work, text: string): Work {
  const {problem} = work;
  const place = placeOf(work);
  if (place.kind !== 'line') return work;
  const reading = readTypedLine(problem, text);
  if (!reading.ok) return refuse(work, say(reading.fix));
  const {line} = reading;

  if (isFinalAnswer(problem, place, line)) {
    return checkResponse(work, {kind: 'typed', text});
  }
  if (print(line) === print(place.line)) {
    return refuse(work, t('radio.ownLine.unchanged'));
  }
  const objection = unlessUnreadable(
    () =>
      followsFrom(place.line, line, place.goal.givens)
        ? undefined
        : diagnoseLine(problem, place, line),
    say,
  );
  if (objection) return refuse(work, objection);
  if (solve(line, place.goal).kind === 'unsupported') {
    return refuse(work, t('radio.ownLine.deadEnd'));
  }
  return addStep(work, {
    stage: place.stage,
    label: t('radio.ownLine.label'),
    why: t('radio.ownLine.why'),
    line: print(line),
  });
}
