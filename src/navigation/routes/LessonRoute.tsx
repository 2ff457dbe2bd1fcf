import {useState} from 'react';
import {isSkillOpen} from '../../climb/legs';
import {LessonScreen} from '../../components/lesson/LessonScreen';
import {lessonFor} from '../../course/lessons';
import {skillById} from '../../course/route';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import type {RouteProps} from '../types';
import {useGoTo} from '../useGoTo';

export function LessonRoute({navigation, route}: RouteProps<'Lesson'>) {
  const {skillId} = route.params;
  const goTo = useGoTo();
  const {practiceSkill} = useActions();
  const isOpen = useAppStore(state => isSkillOpen(skillId, state.isUnlocked));
  const isPaused = useAppStore(state => state.pause !== undefined);
  const [isOverProblem] = useState(
    () =>
      !isPaused &&
      navigation.getState().routes.some(({name}) => name === 'Practice'),
  );
  const onward = isOpen ? 'practice' : 'unlock';
  return (
    <LessonScreen
      skill={skillById(skillId)}
      lesson={lessonFor(skillId)}
      exit={isOverProblem ? 'return' : onward}
      onExit={() =>
        isOverProblem ? navigation.goBack() : goTo(practiceSkill(skillId))
      }
      onClose={navigation.goBack}
    />
  );
}
