import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Label} from '../common/Label';
import {SegmentedProgress} from '../common/SegmentedProgress';
import {TapGuard} from '../common/TapGuard';
import type {LessonExit} from './types';

interface LessonControlsProps {
  stepsShown: number;
  total: number;
  exit: LessonExit;
  onPrevious(): void;
  onNext(): void;
  onExit(): void;
}

export function LessonControls({
  stepsShown,
  total,
  exit,
  onPrevious,
  onNext,
  onExit,
}: LessonControlsProps) {
  const hasStarted = stepsShown > 0;
  const isFinished = stepsShown >= total;
  return (
    <TapGuard
      scene={isFinished ? 'finished' : 'reading'}
      style={styles.controls}>
      <View style={styles.progress}>
        <SegmentedProgress
          segments={total}
          filled={stepsShown}
          style={styles.bar}
        />
        <Label variant="caption" weight="medium" color="muted" maxScale={1.3}>
          {hasStarted
            ? t('lesson.stepOf', {number: stepsShown, total})
            : t('lesson.stepCount', {count: total})}
        </Label>
      </View>
      <ButtonRow
        minor={
          hasStarted ? (
            <Button
              kind="secondary"
              label={t('common.back')}
              aria-label={t('lesson.previous')}
              onPress={onPrevious}
            />
          ) : (
            <Button
              kind="secondary"
              label={t(
                exit === 'unlock' ? 'lesson.exits.unlock' : 'lesson.skip',
              )}
              onPress={onExit}
            />
          )
        }>
        {!isFinished ? (
          <Button
            kind="work"
            label={t(hasStarted ? 'lesson.showNext' : 'lesson.showFirst')}
            onPress={onNext}
          />
        ) : (
          <Button
            kind="onward"
            label={t(`lesson.exits.${exit}`)}
            onPress={onExit}
          />
        )}
      </ButtonRow>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 8},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 6,
  },
  bar: {flex: 1},
});
