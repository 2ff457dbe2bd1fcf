import {workOn} from '../climb/answer';
import {
  continueClimb,
  dismissPause,
  practiceSkill,
  retryMiss,
  returnFromLesson,
} from '../climb/practice/guide';
import {serveHomework, startHomework} from '../climb/homework/serve';
import {markPatchesSeen} from '../climb/history/patches';
import {discardProblem, serveNext} from '../climb/serve';
import {startTest} from '../climb/sets/tests';
import type {Climb, Destination, Miss, Moment, Served} from '../climb/types';
import {startWindow} from '../climb/sets/window';
import type {Mode, WorkAction} from '../climb/work/types';
import type {Problem} from '../course/problem';
import {changeClimb, clearSnapshot, commit, saveSnapshot} from './commit';
import type {StoreContext} from './types';

export function playActions(context: StoreContext) {
  function serve(
    mode: Mode,
    rule: (climb: Climb, moment: Moment) => Served,
  ): Destination {
    const before = context.get().climb;
    if (!before) {
      return {screen: 'home'};
    }
    const {climb, to, pause} = rule(before, context.moment());
    if (to.screen === 'practice') {
      commit(context, climb, {mode, pause, isPracticing: true});
      saveSnapshot(context);
    } else {
      // Practice keeps what it shows while the next screen slides over it.
      commit(context, climb);
    }
    return to;
  }

  function leave() {
    if (context.get().isPracticing) {
      clearSnapshot(context);
    }
  }

  return {
    leave,

    continueClimb: () => serve('practice', continueClimb),

    practiceSkill(skillId: string) {
      const {isPracticing} = context.get();
      const rule = isPracticing ? returnFromLesson : practiceSkill;
      return serve('practice', (climb, moment) => rule(climb, skillId, moment));
    },

    retryMiss: (miss: Miss) =>
      serve('practice', (climb, moment) => retryMiss(climb, miss, moment)),

    dismissPause: () =>
      serve('practice', (climb, moment) =>
        dismissPause(climb, context.get().pause, moment),
      ),

    startTest: (legIndex: number) =>
      serve('test', (climb, moment) => startTest(climb, legIndex, moment)),

    startWindow: () => serve('window', startWindow),

    startHomework: (problem: Problem, legIndex: number) =>
      serve('homework', (climb, moment) =>
        startHomework(climb, {problem, legIndex}, moment),
      ),

    resumeHomework: () => serve('homework', serveHomework),

    next() {
      const {mode} = context.get();
      return serve(mode, (climb, moment) => serveNext(climb, mode, moment));
    },

    act(action: WorkAction) {
      changeClimb(context, climb =>
        workOn(climb, context.get().mode, action, context.moment()),
      );
      saveSnapshot(context);
    },

    /** After a screen has thrown: the problem in hand must not come back. */
    discardProblem() {
      const {mode, isPracticing} = context.get();
      if (isPracticing) {
        changeClimb(context, climb =>
          discardProblem(climb, mode, context.moment()),
        );
        leave();
      }
    },

    markPatchesSeen: () => changeClimb(context, markPatchesSeen),
  };
}
