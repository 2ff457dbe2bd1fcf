import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {t} from '../../i18n';
import {Divider} from '../common/Divider';
import {Tappable} from '../common/Tappable';
import {StoreNote} from '../unlock/StoreNote';
import {useStoreErrand} from '../unlock/useStoreErrand';
import {SettingRow} from './SettingRow';

interface PurchaseRowsProps {
  onUnlock(): void;
}

export function PurchaseRows({onUnlock}: PurchaseRowsProps) {
  const {restore} = useActions();
  const isUnlocked = useAppStore(state => state.isUnlocked);
  const {errand, news, run} = useStoreErrand();
  return (
    <>
      {isUnlocked ? (
        <SettingRow icon="lockOpen" title={t('settings.unlocked')} />
      ) : (
        <SettingRow
          icon="lock"
          title={t('settings.unlock')}
          onPress={onUnlock}
        />
      )}
      <Divider />
      <Tappable
        disabled={errand !== undefined}
        onPress={() => run('restoring', restore)}>
        <SettingRow
          icon="rotateCcw"
          title={t(errand ? 'unlock.restoring' : 'unlock.restore')}
        />
      </Tappable>
      {news && <StoreNote news={news} />}
    </>
  );
}
