import {testRules} from '../../climb/sets/tests';
import {t} from '../../i18n';
import type {IconName} from '../common/Icon';
import type {Stop} from './stops';

function badgeFor(stop: Stop): {icon: IconName; label: string} {
  const score = {score: stop.bestScore, total: testRules(stop.testIndex).total};
  if (stop.bestScore !== undefined) {
    return stop.isPassed
      ? {icon: 'check', label: t('route.badges.passed', score)}
      : {icon: 'flag', label: t('route.badges.tried', score)};
  }
  return stop.isLocked
    ? {icon: 'lock', label: t('route.badges.locked')}
    : {icon: 'flag', label: t('route.badges.ahead')};
}

export function wordsFor(stop: Stop) {
  const {leg} = stop;
  const badge = badgeFor(stop);
  if (!leg) {
    const rules = t('route.testSize', testRules(stop.testIndex));
    return {
      title: t('route.finalTest'),
      detail: stop.isLocked ? t('route.finalNeeds') : rules,
      badge,
    };
  }
  return {
    title: t('route.numberAndTitle', {index: leg.index, title: leg.title}),
    detail: t('route.camp', {name: leg.campName, meters: leg.endAltitudeM}),
    badge,
  };
}

export type StopWords = ReturnType<typeof wordsFor>;

/** Says in words what the marker and the pips show. */
export function speakStop(
  stop: Stop,
  {title, detail, badge}: StopWords,
  isHere: boolean,
): string {
  const {leg, skills} = stop;
  const mastered = skills.filter(state => state === 'mastered').length;
  const parts = new Set([
    leg ? t('route.legAndTitle', {index: leg.index, title: leg.title}) : title,
    isHere && t('route.here'),
    stop.isLocked && t('route.badges.locked'),
    detail,
    leg && stop.isPassed && t('route.reached'),
    leg && t('route.skillsMastered', {mastered, total: skills.length}),
    badge.label,
  ]);
  return [...parts].filter(Boolean).join('. ');
}
