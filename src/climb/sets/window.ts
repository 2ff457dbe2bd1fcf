import {REMEMBERED_DATES, WINDOW} from '../../config/climb';
import {TIERS, type Origin} from '../../course/problem';
import {SKILLS, legAt} from '../../course/route';
import {isLegOpen, playingLeg} from '../legs';
import {randomFrom, type Topic} from '../problems';
import {
  beginSet,
  dealSkills,
  drawOrigins,
  isFinished,
  serveFromSet,
} from './sets';
import type {Climb, LocalDate, Moment, Served} from '../types';

export type WindowStatus = 'ready' | 'started' | 'done';

/** The same five on every device: the date and the leg decide everything. */
export function windowOrigins(date: LocalDate, legIndex: number): Origin[] {
  const random = randomFrom(`${date}/${legIndex}`);
  const below = SKILLS.filter(skill => skill.legIndex < legIndex);
  const review = random
    .shuffle(below)
    .slice(0, WINDOW.fromBelow)
    .map((skill): Topic => ({skillId: skill.id, tier: random.pick(TIERS)}));
  const places = WINDOW.fromBelow + WINDOW.fromPlayingLeg - review.length;
  const current = dealSkills(legAt(legIndex).skills, places, random).map(
    (skill): Topic => ({skillId: skill.id, tier: 'easy'}),
  );
  return drawOrigins([...review, ...current], random);
}

export function windowStatus(
  climb: Climb,
  today: LocalDate,
  isUnlocked: boolean,
): WindowStatus {
  const set = climb.window;
  if (!set || (set.date !== today && !climb.windowDates.includes(today))) {
    return 'ready';
  }
  if (isFinished(set)) {
    return 'done';
  }
  return isLegOpen(set.legIndex, isUnlocked) ? 'started' : 'ready';
}

export function startWindow(climb: Climb, moment: Moment): Served {
  const {today, isUnlocked} = moment;
  if (windowStatus(climb, today, isUnlocked) !== 'ready') {
    return serveFromSet(climb, 'window', moment);
  }
  const legIndex = playingLeg(climb.standing, isUnlocked).index;
  const origins = windowOrigins(today, legIndex);
  const dates = [...climb.windowDates, today];
  return beginSet(
    {...climb, windowDates: dates.slice(-REMEMBERED_DATES.window)},
    {mode: 'window', legIndex, origins},
    moment,
  );
}
