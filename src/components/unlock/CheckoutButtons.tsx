import {t} from '../../i18n';
import {Button} from '../common/Button';
import {TextButton} from '../common/TextButton';
import type {Errand} from './useStoreErrand';

interface CheckoutButtonsProps {
  price?: string;
  errand?: Errand;
  onAskPrice(): void;
  onBuy(): void;
  onRestore(): void;
}

export function CheckoutButtons({
  price,
  errand,
  onAskPrice,
  onBuy,
  onRestore,
}: CheckoutButtonsProps) {
  const isBusy = errand !== undefined;
  const isRestoring = errand === 'restoring';
  const offer = price ? t('unlock.buy', {price}) : t('common.tryAgain');
  return (
    <>
      <Button
        kind="onward"
        label={isBusy && !isRestoring ? t(`unlock.${errand}`) : offer}
        disabled={isBusy}
        onPress={price ? onBuy : onAskPrice}
      />
      <TextButton
        label={t(isRestoring ? 'unlock.restoring' : 'unlock.restore')}
        disabled={isBusy}
        onPress={onRestore}
      />
    </>
  );
}
