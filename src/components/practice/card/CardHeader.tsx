import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../config/spacing';
import type {Problem} from '../../../course/problem';
import {usePalette} from '../../../hooks/usePalette';
import {useSizes} from '../../../hooks/useSizes';
import {t} from '../../../i18n';
import {Icon} from '../../common/Icon';
import {Label} from '../../common/Label';
import {Tappable} from '../../common/Tappable';
import {SentenceView} from '../../math/SentenceView';
import {useControls} from '../controls/useControls';
import {formNote} from './formNote';
import {PlaceInSet} from './PlaceInSet';

interface CardHeaderProps {
  problem: Problem;
  topic?: string;
  /** Where the card covers the top bar. */
  hasClose: boolean;
  canUndo: boolean;
}

/** In capitals, a formula's letters would be other variables. */
const FORMULA = /[=+]/;

export const CardHeader = memo(function CardHeader({
  problem,
  topic,
  hasClose,
  canUndo,
}: CardHeaderProps) {
  const {tint} = usePalette();
  const {isTight} = useSizes();
  const {undo, leave} = useControls();
  const form = formNote(problem);
  return (
    <View style={styles.header}>
      {hasClose && (
        <Tappable
          aria-label={t('common.close')}
          onPress={leave}
          style={[styles.button, styles.close, {backgroundColor: tint}]}>
          <Icon name="x" color="muted" />
        </Tappable>
      )}
      <View style={styles.words}>
        {topic !== undefined && (
          <Label
            variant="overline"
            color="accent"
            maxScale={1.3}
            style={FORMULA.test(topic) && styles.asWritten}>
            {topic}
          </Label>
        )}
        <View style={styles.task}>
          <SentenceView
            role="heading"
            sentence={problem.title}
            variant="heading"
            size={isTight ? 19 : undefined}
            maxScale={isTight ? 1.3 : undefined}
          />
          {form !== undefined && (
            <Label variant="caption" color="muted" maxScale={1.3}>
              {form}
            </Label>
          )}
        </View>
      </View>
      {hasClose && <PlaceInSet />}
      {canUndo && (
        <Tappable
          aria-label={t('practice.undo')}
          onPress={undo}
          style={[styles.button, {backgroundColor: tint}]}>
          <Icon name="undo" color="muted" size={20} />
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 4,
  },
  // It sits in the curve of the card's corner.
  close: {
    marginTop: -7,
    marginLeft: -9,
    marginRight: -2,
    marginBottom: -3,
    alignSelf: 'flex-start',
    borderRadius: RADIUS.pill,
  },
  words: {flex: 1},
  asWritten: {textTransform: 'none', letterSpacing: 0.4},
  task: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
});
