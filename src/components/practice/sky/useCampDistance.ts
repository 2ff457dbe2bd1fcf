import {nextCamp} from '../../../climb/legs';
import {useAppStore} from '../../../hooks/useAppStore';
import {useCountUp} from '../../../hooks/useCountUp';
import {t} from '../../../i18n';

/** The altitude as it counts up, and how far that leaves to the next camp. */
export function useCampDistance() {
  const meters = useCountUp(
    useAppStore(({climb}) => climb?.standing.altitudeM ?? 0),
  );
  const leg = useAppStore(({climb}) => climb && nextCamp(climb.standing));
  if (!leg) {
    return {meters};
  }
  const values = {meters: leg.endAltitudeM - meters, camp: leg.campShortName};
  return {
    meters,
    toCamp: t(
      values.meters > 0 ? 'practice.sky.toCamp' : 'practice.sky.belowCamp',
      values,
    ),
  };
}
