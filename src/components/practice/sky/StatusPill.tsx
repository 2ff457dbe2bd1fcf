import {memo} from 'react';
import {t} from '../../../i18n';
import {Pill} from '../../common/Pill';
import {useCampDistance} from './useCampDistance';
import {useOccasion} from './useOccasion';

interface StatusPillProps {
  hasDetail: boolean;
}

/** The altitude on the everyday climb; otherwise the set and the place in it. */
export const StatusPill = memo(function StatusPill({
  hasDetail,
}: StatusPillProps) {
  const occasion = useOccasion();
  const {meters, toCamp} = useCampDistance();
  if (!occasion) {
    return (
      <Pill
        icon="mountain"
        label={t('common.meters', {meters})}
        detail={hasDetail ? toCamp : undefined}
      />
    );
  }
  const {icon, name, progress} = occasion;
  return progress ? (
    <Pill
      icon={icon}
      label={t('practice.sky.place', progress)}
      detail={hasDetail ? name : undefined}
    />
  ) : (
    <Pill icon={icon} label={name} />
  );
});
