import {playingLeg} from '../../climb/legs';
import {patchesOf} from '../../climb/history/patches';
import {PatchesScreen} from '../../components/patches/PatchesScreen';
import {useAppStore} from '../../hooks/useAppStore';
import {useClimb} from '../../hooks/useClimb';
import type {RouteProps} from '../types';

export function PatchesRoute({navigation}: RouteProps<'Patches'>) {
  const climb = useClimb();
  const today = useAppStore(state => state.today);
  const isUnlocked = useAppStore(state => state.isUnlocked);
  return (
    <PatchesScreen
      patches={patchesOf(climb, today)}
      legIndex={playingLeg(climb.standing, isUnlocked).index}
      onOpenCertificate={
        climb.certificate && (() => navigation.navigate('Certificate'))
      }
      onBack={navigation.goBack}
    />
  );
}
