import {HomeworkScreen} from '../../components/homework/HomeworkScreen';
import type {RouteProps} from '../types';
import {useGoTo} from '../useGoTo';

export function HomeworkRoute({navigation}: RouteProps<'Homework'>) {
  return <HomeworkScreen onGo={useGoTo()} onBack={navigation.goBack} />;
}
