import {EXAMPLE_EQUATION} from '../../dev/exampleProblems';
import type {Destination} from '../../src/climb/types';
import {offersFor} from '../../src/climb/work/offers';
import {SKILLS} from '../../src/course/route';
import {selectProblem, selectStrokes} from '../../src/state/selectors';
import type {TestDevice} from './device';

/** Something that a climber, or the world, does. `dice` settles its details. */
type Deed = (device: TestDevice, dice: number) => unknown;

const ZONES = ['Pacific/Kiritimati', 'UTC', 'America/Los_Angeles'];
const MAX_CLIMBERS = 3;

/** Two skills from each of the first five legs, so that some get mastered. */
const SOME_SKILLS = [1, 2, 3, 4, 5].flatMap(legIndex =>
  SKILLS.filter(skill => skill.legIndex === legIndex).slice(0, 2),
);

function withOneOf<Item>(
  items: Item[],
  dice: number,
  act: (item: Item) => unknown,
) {
  const item = items[dice % items.length];
  return item === undefined ? undefined : act(item);
}

function onClimber(act: (device: TestDevice, id: string) => unknown): Deed {
  return (device, dice) =>
    withOneOf(device.state.climbers, dice, ({climber}) =>
      act(device, climber.id),
    );
}

function onProblem(deed: Deed): Deed {
  return (device, dice) =>
    selectProblem(device.state)?.work.status === 'open' && deed(device, dice);
}

function skipLesson({actions}: TestDevice, to: Destination) {
  return to.screen === 'lesson' && actions.practiceSkill(to.skillId);
}

export const DEEDS = {
  answer: onProblem((device, dice) => device.check(dice % 8 !== 0)),
  giveUp: ({actions}) => actions.act({type: 'give-up'}),
  hint: ({actions}) => actions.act({type: 'hint'}),
  move: onProblem(({actions, open}, dice) =>
    withOneOf(offersFor(open.work), dice, offer =>
      actions.act({type: 'move', offer}),
    ),
  ),
  type: ({actions}, choiceIndex) => actions.updateDraft({choiceIndex}),
  draw: ({actions, state}, dice) =>
    actions.setStrokes([...selectStrokes(state), {points: [[dice, 0]]}]),
  erase: ({actions, state}) =>
    actions.setStrokes(selectStrokes(state).slice(1)),
  next(device) {
    const {actions, state} = device;
    skipLesson(device, state.pause ? actions.dismissPause() : actions.next());
  },
  climb: device => skipLesson(device, device.actions.continueClimb()),
  pick: ({actions}, dice) =>
    withOneOf(SOME_SKILLS, dice, skill => actions.practiceSkill(skill.id)),
  test: ({actions}, dice) => actions.startTest(dice % 6),
  window: ({actions}) => actions.startWindow(),
  homework: ({actions}, dice) =>
    actions.startHomework(
      {...EXAMPLE_EQUATION, origin: undefined},
      3 + (dice % 2),
    ),
  leave: ({actions}) => actions.leave(),
  crash: ({actions}) => actions.discardProblem(),
  add: ({actions, state}, dice) =>
    state.climbers.length < MAX_CLIMBERS && actions.addClimber(`No. ${dice}`),
  switch: onClimber(({actions}, id) => actions.openClimber(id)),
  rename: onClimber(({actions, clock}, id) =>
    actions.renameClimber(id, clock.today()),
  ),
  delete: onClimber(
    ({actions, state}, id) =>
      state.climbers.length > 1 && actions.deleteClimber(id),
  ),
  buy: ({actions}) => actions.buy(),
  refund: device => device.refund(),
  changeDate: ({clock}, dice) => clock.advanceHours((dice % 80) - 30),
  changeZone: ({clock}, dice) => withOneOf(ZONES, dice, clock.setZone),
  failReads: ({storage}) => (storage.failing.reads = true),
  failWrites: ({storage}) => (storage.failing.writes = true),
  recover({storage, actions}) {
    Object.assign(storage.failing, {reads: false, writes: false});
    actions.tick();
  },
} satisfies Record<string, Deed>;
