import {placeInSet} from '../../../climb/sets/sets';
import {FINAL_TEST} from '../../../climb/sets/tests';
import {useAppStore} from '../../../hooks/useAppStore';
import {t} from '../../../i18n';
import {selectProblem} from '../../../state/selectors';
import type {IconName} from '../../common/Icon';

interface Occasion {
  icon: IconName;
  name: string;
  progress?: {place: number; total: number; done: number};
}

/** What the problem is part of, where that is not the everyday climb. */
export function useOccasion(): Occasion | undefined {
  const mode = useAppStore(state => state.mode);
  const set = useAppStore(({climb}) =>
    mode === 'test' || mode === 'window' ? climb?.[mode] : undefined,
  );
  const place = useAppStore(state => {
    const open = selectProblem(state);
    return set && open ? placeInSet(set, open.work) : 0;
  });
  if (!set) {
    return mode === 'homework'
      ? {icon: 'homework', name: t('practice.sky.homework')}
      : undefined;
  }
  const progress = {place, total: set.origins.length, done: set.results.length};
  if (mode === 'window') {
    return {icon: 'cloudSun', name: t('practice.sky.window'), progress};
  }
  const isFinal = set.legIndex === FINAL_TEST;
  return {
    icon: 'flag',
    name: t(isFinal ? 'practice.sky.finalTest' : 'practice.sky.campTest'),
    progress,
  };
}
