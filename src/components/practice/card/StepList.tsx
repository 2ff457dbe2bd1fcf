import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import type {Work} from '../../../climb/work/types';
import {DURATION} from '../../../config/motion';
import {MATH_SIZE} from '../../../config/practice';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {useSizes} from '../../../hooks/useSizes';
import {sharedAxis} from '../../../typeset/fit';
import {Tappable} from '../../common/Tappable';
import {MathView} from '../../math/MathView';
import {MoveLabel} from '../../math/MoveLabel';
import {BothSides} from './BothSides';
import {linesOf, operationUnder, type PageLine} from './lines';

interface StepListProps {
  work: Work;
  /** Short of room, only the problem and the newest line show. */
  isFolded: boolean;
  onUnfold(): void;
}

const SLIDE_IN = FadeInUp.duration(DURATION.move);
const NOTE_SIZE = 17;

/** The lines of work, aligned on their relation sign, with each move named between them. */
export function StepList({work, isFolded, onUnfold}: StepListProps) {
  const {t} = useTranslation();
  const sizes = MATH_SIZE[useSizes().isTight ? 'tight' : 'regular'];
  const [room, handleLayout] = useMeasuredSize();
  const count = work.steps.length;
  const hidesMoves = isFolded && count > 1;
  const lines = linesOf(work).filter(({place}) => !hidesMoves || place === 0 || place === count);
  const sizeOf = ({place}: PageLine) => (place === count ? sizes.newest : sizes.earlier);
  const {left, right} = sharedAxis(lines.map(line => ({math: line.math, size: sizeOf(line)})));
  const axis = useMemo(() => ({left, right}), [left, right]);

  function renderLabel(label: string) {
    return hidesMoves ? (
      <Tappable onPress={onUnfold} style={styles.unfold}>
        <MoveLabel icon="chevronsUpDown" label={t('practice.card.showMoves', {count})} />
      </Tappable>
    ) : (
      <MoveLabel label={label} />
    );
  }

  function renderLine(line: PageLine) {
    const {place, math, label, note} = line;
    const drawn = {math, axis, size: sizeOf(line)};
    const operation = !isFolded && place === count - 1 && operationUnder(math, work);
    return (
      <Animated.View key={place} entering={place > 0 ? SLIDE_IN : undefined} style={styles.step}>
        {label !== undefined && renderLabel(label)}
        {note !== undefined && <MathView math={note} size={NOTE_SIZE} color="accent" fit />}
        <MathView {...drawn} color={place === count ? 'ink' : 'muted'} />
        {operation && room && <BothSides {...drawn} operation={operation} width={room.width} />}
      </Animated.View>
    );
  }

  return (
    <>
      <View onLayout={handleLayout} />
      {lines.map(renderLine)}
    </>
  );
}

const styles = StyleSheet.create({
  unfold: {justifyContent: 'center', marginVertical: -9},
  step: {gap: 4, paddingVertical: 2},
});
