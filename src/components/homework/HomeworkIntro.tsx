import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {waitingProblem} from '../../climb/problems';
import {useAppStore} from '../../hooks/useAppStore';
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
  const {t} = useTranslation();
  const unfinished = useAppStore(
    ({climb, isUnlocked}) =>
      climb && waitingProblem(climb, 'homework', isUnlocked)?.work.problem.math,
  );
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
      <Label role="heading" variant="heading">
        {t('homework.heading')}
      </Label>
      {unfinished === undefined && <Label>{t('homework.promise')}</Label>}
      <SentenceView
        sentence={t('homework.tip')}
        variant="caption"
        color="muted"
      />
    </>
  );
});
