import {useCallback} from 'react';
import {legAccess} from '../../climb/legs';
import {UnlockScreen} from '../../components/unlock/UnlockScreen';
import {LEGS} from '../../course/route';
import {useAppStore} from '../../hooks/useAppStore';
import {useClimb} from '../../hooks/useClimb';
import type {RouteProps} from '../types';

export function UnlockRoute({navigation}: RouteProps<'Unlock'>) {
  const climb = useClimb();
  const isUnlocked = useAppStore(state => state.isUnlocked);
  const handleUnlocked = useCallback(
    () => navigation.popTo('RouteMap'),
    [navigation],
  );
  return (
    <UnlockScreen
      isUnlocked={isUnlocked}
      wasRefunded={LEGS.some(
        leg => legAccess(climb, leg, isUnlocked) === 'read-only',
      )}
      onUnlocked={handleUnlocked}
      onClose={navigation.goBack}
    />
  );
}
