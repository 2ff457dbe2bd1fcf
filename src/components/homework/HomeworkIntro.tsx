import {memo} from 'react';
import {waitingProblem} from '../../climb/problems';
import {useAppStore} from '../../hooks/useAppStore';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {Divider} from '../common/Divider';
import {Label} from '../common/Label';
import {TextButton} from '../common/TextButton';
import {MathView} from '../math/MathView';
import {SentenceView} from '../math/SentenceView';

interface HomeworkIntroProps {
  onResume(): void;
}

export const HomeworkIntro = memo(function HomeworkIntro({
  onResume,
}: HomeworkIntroProps) {
  const unfinished = useAppStore(
    ({climb, isUnlocked}) =>
      climb && waitingProblem(climb, 'homework', isUnlocked)?.work.problem.math,
  );
  const {isTight} = useSizes();
  const hasPromise = unfinished === undefined;
  return (
    <>
      {unfinished !== undefined && (
        <>
          <Label variant="overline" color="accent">
            {t('homework.unfinished')}
          </Label>
          <MathView math={unfinished} size={22} fit />
          <TextButton
            icon="arrowRight"
            label={t('homework.resume')}
            onPress={onResume}
          />
          <Divider />
        </>
      )}
      <Label role="heading" variant={isTight ? 'button' : 'heading'}>
        {t('homework.heading')}
      </Label>
      {hasPromise && (
        <Label variant={isTight ? 'caption' : 'body'}>
          {t('homework.promise')}
        </Label>
      )}
      <SentenceView
        sentence={t('homework.tip')}
        variant="caption"
        color="muted"
      />
    </>
  );
});
