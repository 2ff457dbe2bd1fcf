import {useTranslation} from 'react-i18next';
import {BRAND_SCENE} from '../../config/scenery';
import {Button} from '../common/Button';
import {MessageCard} from '../common/MessageCard';
import {ScreenFrame} from '../scenery/ScreenFrame';

interface UnreadScreenProps {
  onRetry(): void;
}

export function UnreadScreen({onRetry}: UnreadScreenProps) {
  const {t} = useTranslation();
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
