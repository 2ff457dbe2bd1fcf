import {parseISO} from 'date-fns/parseISO';
import {isLegOpen, nextCamp} from '../../climb/legs';
import {legRemainder} from '../../climb/practice/skills';
import {FINAL_TEST, testRules} from '../../climb/sets/tests';
import type {Climb} from '../../climb/types';
import {LEGS, type Leg} from '../../course/route';
import {t} from '../../i18n';

/** A way onward that Home offers beside Continue climb. */
export type Offer =
  | {kind: 'campTest' | 'finalTest'; legIndex: number}
  | {kind: 'unlock' | 'certificate'};

export interface Goal {
  overline: string;
  title: string;
  remaining: string;
  progress?: {segments: number; filled: number};
  offer?: Offer;
}

function campGoal(climb: Climb, leg: Leg): Goal {
  const {skills, problems, fraction} = legRemainder(climb, leg);
  const segments = leg.skills.length;
  const camp = {
    overline: t('home.nextCamp', {meters: leg.endAltitudeM}),
    title: leg.campName,
    progress: {segments, filled: fraction * segments},
  };
  if (skills === 0) {
    return {
      ...camp,
      remaining: t('home.onlyTest'),
      offer: {kind: 'campTest', legIndex: leg.index},
    };
  }
  const remaining = t('home.remaining', {
    skills: t('home.skills', {count: skills}),
    problems: t('home.problems', {count: problems}),
  });
  return {...camp, remaining};
}

function finalGoal(): Goal {
  return {
    overline: t('home.allCamps'),
    title: t('route.finalTest'),
    remaining: t('route.testSize', testRules(FINAL_TEST)),
    offer: {kind: 'finalTest', legIndex: FINAL_TEST},
  };
}

/** What the climber is heading for, in words. */
export function describeGoal(climb: Climb, isUnlocked: boolean): Goal {
  const {certificate, standing} = climb;
  if (certificate) {
    return {
      overline: t('home.summited'),
      title: t('home.top'),
      remaining: t('home.summitDate', {date: parseISO(certificate.date)}),
      offer: {kind: 'certificate'},
    };
  }
  const leg = nextCamp(standing);
  const goal = leg ? campGoal(climb, leg) : finalGoal();
  const isOpen = isLegOpen(leg?.index ?? LEGS.length, isUnlocked);
  return isOpen ? goal : {...goal, offer: {kind: 'unlock'}};
}
