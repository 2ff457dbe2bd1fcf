import type {Destination} from '../../src/climb/types';
import {selectProblem} from '../../src/state/selectors';
import {createAppStore} from '../../src/state/store';
import {rightResponse, wrongResponse} from '../responses';
import {createScriptedBilling} from '../standIns/billing';
import {createTestClock} from '../standIns/clock';
import {createRecordingReminders} from '../standIns/reminders';
import {createMemoryStorage} from '../standIns/storage';

/** Lets every stand-in call that is under way come back. */
export function settle(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

function present<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) {
    throw new Error(`There is no ${what}.`);
  }
  return value;
}

/** The real store and storage code on stand-ins, with ids that can be replayed. */
export class TestDevice {
  private idCount = 0;
  storage = createMemoryStorage();
  billing = createScriptedBilling();
  reminders = createRecordingReminders();
  clock = createTestClock();
  store = this.newStore();

  private newStore() {
    const {storage, billing, reminders, clock} = this;
    const newId = () => `id-${String(++this.idCount).padStart(7, '0')}`;
    return createAppStore({storage, billing, reminders, clock}, newId);
  }

  get actions() {
    return this.store.actions;
  }

  get state() {
    return this.store.getState();
  }

  get climb() {
    return present(this.state.climb, 'open climber');
  }

  get open() {
    return present(selectProblem(this.state), 'open problem');
  }

  get origin() {
    return present(this.open.work.problem.origin, 'origin');
  }

  /** Kills the app and makes a new one on the same disk, not yet launched. */
  async kill() {
    await settle();
    this.storage.killAfter(0);
    this.storage = createMemoryStorage(this.storage.disk);
    this.store = this.newStore();
  }

  async relaunch() {
    await this.kill();
    await this.actions.launch();
    await settle();
  }

  async refund() {
    this.billing.refund();
    await this.actions.enterForeground();
  }

  check(isRight: boolean) {
    const {problem} = this.open.work;
    const response = isRight ? rightResponse(problem) : wrongResponse(problem);
    this.actions.act({type: 'check', response});
  }

  /**
   * One problem for each mark, with Next after it: `+` is right, `h` is right
   * after a hint, and `-` is wrong. Returns where the last Next led.
   */
  play(marks: string): Destination | undefined {
    const destinations = [...marks].map(mark => {
      if (mark === 'h') {
        this.actions.act({type: 'hint'});
      }
      this.check(mark !== '-');
      this.actions.act({type: 'give-up'});
      return this.actions.next();
    });
    return destinations.at(-1);
  }

  /** As `play`, with every problem from one skill. */
  drill(skillId: string, marks: string) {
    for (const mark of marks) {
      this.actions.practiceSkill(skillId);
      this.play(mark);
    }
  }

  master(...skills: {id: string}[]) {
    skills.forEach(skill => this.drill(skill.id, '++++++++'));
  }

  passTests(...legIndexes: number[]) {
    for (const legIndex of legIndexes) {
      this.actions.startTest(legIndex);
      this.play('+'.repeat(present(this.climb.test, 'test').origins.length));
    }
  }
}

/** A launched device with one new climber, Sam, open. */
export async function deviceWithSam({isUnlocked = false} = {}) {
  const device = new TestDevice();
  await device.relaunch();
  device.actions.addClimber('Sam');
  if (isUnlocked) {
    await device.actions.buy();
  }
  return device;
}
