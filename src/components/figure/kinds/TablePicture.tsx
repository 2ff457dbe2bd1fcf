import {StyleSheet, View} from 'react-native';
import {sum} from 'simple-statistics';
import {RADIUS} from '../../../config/spacing';
import {clamp} from '../../../drawing/geometry';
import {usePalette} from '../../../hooks/usePalette';
import {TextScaleContext, useTextScale} from '../../../hooks/useTextScale';
import type {Sentence} from '../../../i18n';
import {hasMath, plainSentence} from '../../../typeset/sentence';
import {SentenceView} from '../../math/SentenceView';
import type {PictureProps} from './types';

const LETTER_WIDTH = 9.5;
const CELL_PADDING = 4;
const SPARE_WIDTH = 44;
const SMALLEST_TEXT_SCALE = 0.7;

/** The width below which a cell would break inside a word or a formula. */
function leastWidth(cell: Sentence): number {
  const text = plainSentence(cell);
  const unbroken = hasMath(cell) ? [text] : text.split(' ');
  const letters = Math.max(2, ...unbroken.map(part => part.length));
  return letters * LETTER_WIDTH + 3 * CELL_PADDING;
}

/** A table of values, a two-way table or an area model. */
export function TablePicture({
  figure: {rows, headings},
  width: room,
  fontSize,
}: PictureProps<'table'>) {
  const palette = usePalette();
  const columns = (rows[0] ?? []).map((_, column) =>
    Math.max(...rows.map(row => leastWidth(row[column] ?? ''))),
  );
  const textScale = clamp(
    room / sum(columns),
    SMALLEST_TEXT_SCALE,
    useTextScale(),
  );
  const width = Math.min(
    room,
    sum(columns) * textScale + columns.length * SPARE_WIDTH,
  );
  const isHeading = (row: number, column: number) =>
    (row === 0 && headings !== 'left') || (column === 0 && headings !== 'top');
  const cellStyle = (row: number, column: number) => ({
    flexBasis: (columns[column] ?? 0) * textScale,
    minHeight: fontSize * 2.8,
    backgroundColor: isHeading(row, column) ? palette.tint : palette.card,
  });

  return (
    <TextScaleContext value={textScale}>
      <View
        style={[
          styles.table,
          {
            width,
            backgroundColor: palette.divider,
            borderColor: palette.divider,
          },
        ]}>
        {rows.map((cells, row) => (
          <View key={row} style={styles.row}>
            {cells.map((cell, column) => (
              <View key={column} style={[styles.cell, cellStyle(row, column)]}>
                <SentenceView
                  sentence={cell}
                  color={isHeading(row, column) ? 'accent' : 'ink'}
                  align="center"
                  isSilent
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  table: {gap: 1, borderWidth: 1, borderRadius: RADIUS.key, overflow: 'hidden'},
  row: {flexDirection: 'row', gap: 1},
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: CELL_PADDING,
  },
});
