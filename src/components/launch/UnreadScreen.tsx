import {BRAND_SCENE} from '../../config/scenery';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {MessageCard} from '../common/MessageCard';
import {ScreenFrame} from '../scenery/ScreenFrame';

interface UnreadScreenProps {
  onRetry(): void;
}

export function UnreadScreen({onRetry}: UnreadScreenProps) {
  return (
    <ScreenFrame isSparse legIndex={BRAND_SCENE}>
      <MessageCard
        title={t('common.unreadTitle')}
        message={t('storage.unread')}>
        <Button kind="work" label={t('common.tryAgain')} onPress={onRetry} />
      </MessageCard>
    </ScreenFrame>
  );
}
