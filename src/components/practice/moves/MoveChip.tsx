import {StyleSheet, type DimensionValue} from 'react-native';
import type {Offer} from '../../../climb/work/types';
import {usePalette} from '../../../hooks/usePalette';
import {useSizes} from '../../../hooks/useSizes';
import {useTextScale} from '../../../hooks/useTextScale';
import {speakSentence} from '../../../typeset/sentence';
import {Label} from '../../common/Label';
import {Lipped} from '../../common/Lipped';
import {OperationView} from '../../math/OperationView';
import {SentenceView} from '../../math/SentenceView';

interface MoveChipProps extends Pick<
  Offer,
  'label' | 'verb' | 'part' | 'operation'
> {
  minWidth?: DimensionValue;
  onPress(): void;
}

const TILE_HEIGHT = {tight: 58, regular: 68};
/** Below 1, so that a full row of tiles fills the width and a lone tile does not. */
const TILE_GROWTH = 1 / 3;
const ROW_HEIGHT = 48;
/** Two labels share a phone's row, each on two lines if need be. */
const WORDY_WIDTH = 130;

/** An operation over its verb, or else the whole label. */
export function MoveChip({
  label,
  verb,
  part,
  operation,
  minWidth = '30%',
  onPress,
}: MoveChipProps) {
  const {edge} = usePalette();
  const {isTight} = useSizes();
  const textScale = useTextScale();
  const isTile = operation !== undefined && verb !== undefined;
  return (
    <Lipped
      kind="chip"
      aria-label={speakSentence(label)}
      height={isTile ? TILE_HEIGHT[isTight ? 'tight' : 'regular'] : ROW_HEIGHT}
      onPress={onPress}
      style={[
        styles.chip,
        isTile
          ? {flexGrow: TILE_GROWTH * textScale}
          : {flexBasis: WORDY_WIDTH * textScale},
        {minWidth},
      ]}
      faceStyle={[styles.face, !isTile && styles.wordy, {borderColor: edge}]}>
      {isTile && (
        <OperationView
          operation={operation}
          size={isTight ? 21 : 23}
          color="accent"
        />
      )}
      <SentenceView
        sentence={isTile ? verb : label}
        weight="medium"
        size={isTile ? 13 : 15}
        color="accent"
        align="center"
        isSilent
      />
      {isTile && part !== undefined && (
        <Label variant="tool" color="muted">
          {part}
        </Label>
      )}
    </Lipped>
  );
}

const styles = StyleSheet.create({
  chip: {flexGrow: 1, maxWidth: '100%'},
  face: {paddingHorizontal: 4, paddingVertical: 4, borderWidth: 1},
  wordy: {paddingHorizontal: 8},
});
