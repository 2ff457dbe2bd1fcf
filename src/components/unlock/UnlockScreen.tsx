import {t} from '../../i18n';
import {Benefits} from './Benefits';
import {CheckoutButtons} from './CheckoutButtons';
import {GoodNews} from './GoodNews';
import {StoreNote} from './StoreNote';
import {UnlockFrame} from './UnlockFrame';
import {useCheckout} from './useCheckout';

interface UnlockScreenProps {
  isUnlocked: boolean;
  wasRefunded: boolean;
  onUnlocked(): void;
  onClose(): void;
}

export function UnlockScreen({
  isUnlocked,
  wasRefunded,
  onUnlocked,
  onClose,
}: UnlockScreenProps) {
  const {news, ...checkout} = useCheckout();
  // A restore unlocks a moment before it says whose purchase it found.
  if (isUnlocked && checkout.errand !== 'restoring') {
    return <GoodNews news={news} onDone={onUnlocked} />;
  }

  const shownNews = news ?? (wasRefunded && 'refunded');
  return (
    <UnlockFrame
      title={t('unlock.title')}
      message={t('unlock.promise')}
      onClose={onClose}
      footer={
        <>
          {shownNews && <StoreNote news={shownNews} />}
          <CheckoutButtons {...checkout} />
        </>
      }>
      <Benefits />
    </UnlockFrame>
  );
}
