import {FINAL_TEST, testRules} from '../../../climb/sets/tests';
import type {Destination, Pause} from '../../../climb/types';
import {legAt, LEGS, skillById} from '../../../course/route';
import {useActions} from '../../../hooks/useActions';
import {t} from '../../../i18n';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
import {Label} from '../../common/Label';
import {MasteredPause} from './MasteredPause';
import {PauseFrame} from './PauseFrame';

interface PauseViewProps {
  pause: Pause;
  onGo(destination: Destination): void;
}

/** What the guide has to say between two problems. */
export function PauseView({pause, onGo}: PauseViewProps) {
  const {dismissPause, startTest} = useActions();
  const handleContinue = () => onGo(dismissPause());
  const handleClose = () => onGo({screen: 'home'});

  function lessonOffer(skillId: string) {
    const {legIndex, title} = skillById(skillId);
    return {
      legIndex,
      title: t('practice.pause.lessonTitle'),
      topic: title,
      body: t('practice.pause.lessonBody'),
      label: t('practice.pause.lesson'),
      accept: () => onGo({screen: 'lesson', skillId}),
    };
  }

  function testOffer(legIndex: number) {
    const isFinal = legIndex === FINAL_TEST;
    const leg = legAt(isFinal ? LEGS.length : legIndex);
    return {
      legIndex: leg.index,
      title: isFinal
        ? t('practice.pause.finalTitle')
        : t('practice.pause.campTitle', {camp: leg.campShortName}),
      topic: isFinal ? t('practice.sky.finalTest') : leg.title,
      body: t('practice.pause.testBody', testRules(legIndex)),
      label: t(
        isFinal ? 'practice.pause.finalTest' : 'practice.pause.campTest',
      ),
      accept: () => onGo(startTest(legIndex)),
    };
  }

  if (pause.kind === 'mastered') {
    return (
      <MasteredPause
        {...pause}
        onContinue={handleContinue}
        onClose={handleClose}
      />
    );
  }
  const offer =
    pause.kind === 'lesson-offer'
      ? lessonOffer(pause.skillId)
      : testOffer(pause.legIndex);
  return (
    <PauseFrame
      legIndex={offer.legIndex}
      title={offer.title}
      buttons={
        <ButtonRow
          minor={
            <Button
              kind="secondary"
              label={t('practice.pause.keepPracticing')}
              onPress={handleContinue}
            />
          }>
          <Button kind="onward" label={offer.label} onPress={offer.accept} />
        </ButtonRow>
      }
      onClose={handleClose}>
      <Label variant="heading">{offer.topic}</Label>
      <Label color="muted">{offer.body}</Label>
    </PauseFrame>
  );
}
