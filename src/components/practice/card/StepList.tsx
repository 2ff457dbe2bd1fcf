import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Work} from '../../../climb/work/types';
import {MATH_SIZE} from '../../../config/practice';
import {useMeasuredWidth} from '../../../hooks/useMeasuredSize';
import {useSizes} from '../../../hooks/useSizes';
import {sharedAxis} from '../../../typeset/fit';
import {Tappable} from '../../common/Tappable';
import {MathView} from '../../math/MathView';
import {MoveLabel} from '../../math/MoveLabel';
import {Entrance} from '../parts/Entrance';
import {BothSides} from './BothSides';
import {linesOf, operationUnder, type PageLine} from './lines';

interface StepListProps {
  work: Work;
  /** How many steps there is room for. The problem and the newest line always show. */
  capacity: number;
  onUnfold(): void;
}

const NOTE_SIZE = 17;

/** The lines of work, aligned on their relation sign, with each move named between them. */
export function StepList({work, capacity, onUnfold}: StepListProps) {
  const {t} = useTranslation();
  const {isTight, sizeClass} = useSizes();
  const roomyFit = sizeClass === 'wide' ? 'wide' : 'regular';
  const fit = isTight ? 'tight' : roomyFit;
  const sizes = MATH_SIZE[fit];
  const [width, handleLayout] = useMeasuredWidth();
  const count = work.steps.length;
  const firstShown = Math.max(1, count - capacity + 1);
  const lines = linesOf(work).filter(
    ({place}) => place === 0 || place >= firstShown,
  );
  const sizeOf = ({place}: PageLine) =>
    place === count ? sizes.newest : sizes.earlier;
  const {left, right} = sharedAxis(
    lines.map(line => ({math: line.math, size: sizeOf(line)})),
  );
  const axis = useMemo(() => ({left, right}), [left, right]);

  function renderLabel(label: string, place: number) {
    return place === firstShown && place > 1 ? (
      <Tappable onPress={onUnfold} style={styles.unfold}>
        <MoveLabel
          icon="chevronsUpDown"
          label={t('practice.card.showMoves', {count: place})}
        />
      </Tappable>
    ) : (
      <MoveLabel label={label} />
    );
  }

  function renderLine(line: PageLine) {
    const {place, math, label, note} = line;
    const drawn = {math, axis, size: sizeOf(line)};
    const operation =
      count < capacity && place === count - 1 && operationUnder(math, work);
    return (
      <Entrance
        key={place}
        motion={place > 0 ? 'slide' : 'fade'}
        style={styles[fit]}>
        {label !== undefined && renderLabel(label, place)}
        {note !== undefined && (
          <MathView math={note} size={NOTE_SIZE} color="accent" fit />
        )}
        <MathView
          {...drawn}
          room={width ?? Infinity}
          color={place === count ? 'ink' : 'muted'}
        />
        {operation && width !== null && (
          <BothSides {...drawn} operation={operation} width={width} />
        )}
      </Entrance>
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
  tight: {gap: 4, paddingVertical: 2},
  wide: {gap: 10, paddingVertical: 5},
  regular: {gap: 8, paddingVertical: 4},
});
