import {BRAND_SCENE} from '../../config/scenery';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppStore} from '../../hooks/useAppStore';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {MessageCard} from '../common/MessageCard';
import {ScreenFrame} from '../scenery/ScreenFrame';

interface CrashScreenProps {
  onRestart(at: 'home' | 'picker'): void;
}

export function CrashScreen({onRestart}: CrashScreenProps) {
  const hasClimber = useAppStore(state => state.climb !== undefined);
  useAnnouncement(t('common.crashTitle'));
  return (
    <ScreenFrame isSparse legIndex={BRAND_SCENE}>
      <MessageCard
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}>
        {hasClimber && (
          <Button
            kind="onward"
            label={t('common.goHome')}
            onPress={() => onRestart('home')}
          />
        )}
        <Button
          kind="chip"
          label={t('common.chooseClimber')}
          onPress={() => onRestart('picker')}
        />
      </MessageCard>
    </ScreenFrame>
  );
}
