import {Fragment, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import type {Work} from '../../../climb/work/types';
import {MATH_SIZE} from '../../../config/practice';
import {useSizes} from '../../../hooks/useSizes';
import {t} from '../../../i18n';
import {sharedAxis} from '../../../typeset/fit';
import {Kept} from '../../common/Kept';
import {Tappable} from '../../common/Tappable';
import {MoveLabel} from '../../math/MoveLabel';
import {linesOf, operationUnder, type PageLine} from './lines';
import {StepRow} from './StepRow';

interface StepListProps {
  work: Work;
  width: number | null;
  /** How many steps there is room for. The problem and the newest line always show. */
  capacity: number;
  onUnfold(): void;
}

/** The lines of work, aligned on their relation sign, with each move named between them. */
export function StepList({work, width, capacity, onUnfold}: StepListProps) {
  const {isTight, sizeClass} = useSizes();
  const roomyFit = sizeClass === 'wide' ? 'wide' : 'regular';
  const fit = isTight ? 'tight' : roomyFit;
  const count = work.steps.length;
  const firstShown = Math.max(1, count - capacity + 1);
  const isShown = ({place}: PageLine) => place === 0 || place >= firstShown;
  const lines = linesOf(work);
  const {left, right} = sharedAxis(
    lines
      .filter(isShown)
      .map(({math, age}) => ({math, size: MATH_SIZE[fit][age]})),
  );
  const axis = useMemo(() => ({left, right}), [left, right]);

  function renderLine(line: PageLine) {
    const {place, math, label} = line;
    const endsFold = place === firstShown && place > 1;
    const hasOperation = count < capacity && place === count - 1;
    return (
      <Fragment key={place}>
        {endsFold && (
          <Tappable onPress={onUnfold} style={styles.unfold}>
            <MoveLabel
              icon="chevronsUpDown"
              label={t('practice.card.showMoves', {count: place})}
            />
          </Tappable>
        )}
        <Kept>
          {isShown(line) && (
            <StepRow
              {...line}
              label={endsFold ? undefined : label}
              operation={hasOperation ? operationUnder(math, work) : undefined}
              fit={fit}
              axis={axis}
              width={width}
            />
          )}
        </Kept>
      </Fragment>
    );
  }

  return lines.map(renderLine);
}

const styles = StyleSheet.create({
  unfold: {zIndex: 1, justifyContent: 'center', marginVertical: -7},
});
