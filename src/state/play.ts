import {workOn} from '../climb/answer';
import {continueClimb, dismissPause, practiceSkill, retryMiss, returnFromLesson} from '../climb/guide';
import {serveHomework, startHomework} from '../climb/homework';
import {markPatchesSeen} from '../climb/patches';
import {discardProblem, serveNext} from '../climb/serve';
import {startTest} from '../climb/tests';
import type {Climb, Destination, Miss, Moment, Served} from '../climb/types';
import {startWindow} from '../climb/window';
import type {Mode, WorkAction} from '../climb/work/types';
import type {Problem} from '../course/problem';
import {changeClimb, clearSnapshot, commit, saveSnapshot} from './commit';
import type {Kit} from './types';

export function playActions(kit: Kit) {
  function serve(
    mode: Mode,
    rule: (climb: Climb, moment: Moment) => Served,
  ): Destination {
    const before = kit.get().climb;
    if (!before) {
      return {screen: 'home'};
    }
    const {climb, to, pause} = rule(before, kit.moment());
    if (to.screen === 'practice') {
      commit(kit, climb, {mode, pause, isPracticing: true});
      saveSnapshot(kit);
    } else {
      // Practice keeps what it shows while the next screen slides over it.
      commit(kit, climb);
    }
    return to;
  }

  function leave() {
    if (kit.get().isPracticing) {
      clearSnapshot(kit);
    }
  }

  return {
    leave,

    continueClimb: () => serve('practice', continueClimb),

    practiceSkill(skillId: string) {
      const {isPracticing} = kit.get();
      const rule = isPracticing ? returnFromLesson : practiceSkill;
      return serve('practice', (climb, moment) => rule(climb, skillId, moment));
    },

    retryMiss: (miss: Miss) =>
      serve('practice', (climb, moment) => retryMiss(climb, miss, moment)),

    dismissPause: () =>
      serve('practice', (climb, moment) => dismissPause(climb, kit.get().pause, moment)),

    startTest: (legIndex: number) =>
      serve('test', (climb, moment) => startTest(climb, legIndex, moment)),

    startWindow: () => serve('window', startWindow),

    startHomework: (problem: Problem, legIndex: number) =>
      serve('homework', (climb, moment) => startHomework(climb, {problem, legIndex}, moment)),

    resumeHomework: () => serve('homework', serveHomework),

    next() {
      const {mode} = kit.get();
      return serve(mode, (climb, moment) => serveNext(climb, mode, moment));
    },

    act(action: WorkAction) {
      changeClimb(kit, climb => workOn(climb, kit.get().mode, action, kit.moment()));
      saveSnapshot(kit);
    },

    /** After a screen has thrown: the problem in hand must not come back. */
    discardProblem() {
      const {mode, isPracticing} = kit.get();
      if (isPracticing) {
        changeClimb(kit, climb => discardProblem(climb, mode, kit.moment()));
        leave();
      }
    },

    markPatchesSeen: () => changeClimb(kit, markPatchesSeen),
  };
}
