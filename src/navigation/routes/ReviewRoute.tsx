import {ReviewScreen} from '../../components/results/ReviewScreen';
import {skillById} from '../../course/route';
import {useActions} from '../../hooks/useActions';
import {useClimb} from '../../hooks/useClimb';
import type {RouteProps} from '../types';
import {useGoTo} from '../useGoTo';

export function ReviewRoute({navigation, route}: RouteProps<'Review'>) {
  const {mode, index} = route.params;
  const goTo = useGoTo();
  const {practiceSkill} = useActions();
  const results = useClimb()[mode]?.results ?? [];
  const work = results[index];
  const skillId = work?.problem.origin?.skillId;
  if (!work || !skillId) {
    return null;
  }
  const nextMiss = results.findIndex(
    ({grade}, place) => place > index && !grade?.isCorrect,
  );
  const handleNextMiss = () =>
    navigation.replace('Review', {mode, index: nextMiss});
  return (
    <ReviewScreen
      work={work}
      skill={skillById(skillId)}
      number={index + 1}
      total={results.length}
      onNextMiss={nextMiss >= 0 ? handleNextMiss : undefined}
      onPractice={() => goTo(practiceSkill(skillId))}
      onBack={navigation.goBack}
    />
  );
}
