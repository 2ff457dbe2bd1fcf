import {scoreOf} from '../../climb/sets/sets';
import type {ProblemSet} from '../../climb/types';
import type {WindowStatus} from '../../climb/sets/window';
import {useSizes} from '../../hooks/useSizes';
import {useHasLargeText} from '../../hooks/useTextScale';
import {t} from '../../i18n';
import {Badge} from '../common/Badge';
import {RowCard} from '../common/RowCard';

interface WindowCardProps {
  status: WindowStatus;
  set?: ProblemSet;
  onPress(): void;
}

export function WindowCard({status, set, onPress}: WindowCardProps) {
  const {isTight} = useSizes();
  const isCrowded = useHasLargeText() || isTight;
  const counts = {
    answered: set?.results.length ?? 0,
    right: set ? scoreOf(set) : 0,
  };
  return (
    <RowCard
      icon={status === 'done' ? 'check' : 'cloudSun'}
      tone="amber"
      title={t('home.window.title')}
      detail={t(`home.window.detail.${status}`, counts)}
      trailing={
        isCrowded ? undefined : (
          <Badge isLarge label={t(`home.window.action.${status}`)} />
        )
      }
      onPress={onPress}
    />
  );
}
