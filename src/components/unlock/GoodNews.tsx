import {useEffect} from 'react';
import {GOOD_NEWS_MS} from '../../config/unlock';
import {usePlaySound} from '../../hooks/usePlaySound';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {StoreNote, type StoreNews} from './StoreNote';
import {UnlockFrame} from './UnlockFrame';

interface GoodNewsProps {
  /** The store's last word, which an approval from elsewhere can overtake. */
  news?: StoreNews;
  onDone(): void;
}

export function GoodNews({news, onDone}: GoodNewsProps) {
  const play = usePlaySound();
  const isRestored = news === 'owned' || news === 'family-shared';
  useEffect(() => play('fanfare'), [play]);
  useEffect(() => {
    const timer = setTimeout(onDone, GOOD_NEWS_MS);
    return () => clearTimeout(timer);
  }, [onDone]);

  return (
    <UnlockFrame
      title={t('unlock.openTitle')}
      message={t('unlock.openMessage')}
      onClose={onDone}
      footer={
        <>
          <StoreNote news={isRestored ? news : 'purchased'} />
          <Button
            kind="onward"
            label={t('unlock.toMap')}
            iconAfter="arrowRight"
            onPress={onDone}
          />
        </>
      }
    />
  );
}
