import {servePractice} from './practice/guide';
import {serveHomework} from './homework/serve';
import {
  drawProblem,
  isSetMode,
  problemIn,
  randomFrom,
  withProblem,
} from './problems';
import {serveFromSet} from './sets/sets';
import type {Climb, Moment, Served} from './types';
import type {Mode} from './work/types';

/** What Next brings. An unfinished problem stays, so a double tap skips none. */
export function serveNext(climb: Climb, mode: Mode, moment: Moment): Served {
  if (mode === 'practice') {
    return servePractice(climb, moment);
  }
  if (mode === 'homework') {
    return serveHomework(climb, moment);
  }
  return problemIn(climb, mode, moment.isUnlocked)
    ? serveFromSet(climb, mode, moment)
    : {climb, to: {screen: 'home'}};
}

/** Drops a problem that could not be shown. In a set, its place gets new numbers. */
export function discardProblem(
  climb: Climb,
  mode: Mode,
  moment: Moment,
): Climb {
  const cleared = withProblem(climb, mode, undefined);
  const set = isSetMode(mode) ? climb[mode] : undefined;
  if (!set || climb.problems[mode]?.work.status !== 'open') {
    return cleared;
  }
  const origins = set.origins.map((origin, place) =>
    place === set.results.length
      ? drawProblem(origin, randomFrom(moment.id), []).origin
      : origin,
  );
  return {...cleared, [mode]: {...set, origins}};
}
