import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../config/spacing';
import {usePalette} from '../../../hooks/usePalette';
import {t} from '../../../i18n';
import {speakSentence} from '../../../typeset/sentence';
import {Tappable} from '../../common/Tappable';
import {SentenceView} from '../../math/SentenceView';
import {penForPart} from '../pens';
import {Swatch} from '../Swatch';
import type {ControlProps} from './types';

const NARROW_NAME = {size: 13, maxScale: 1};

interface PartTabsProps extends ControlProps {
  isUpright: boolean;
}

/** Picks which of several things is being drawn. */
export function PartTabs({
  drawingKey: {targets, names},
  sketch,
  onChange,
  isUpright,
}: PartTabsProps) {
  const palette = usePalette();
  if (targets.length < 2) {
    return null;
  }
  return (
    <View role="tablist" style={isUpright ? styles.uprightTabs : styles.tabs}>
      {targets.map(({kind}, index) => {
        const noun = kind === 'points' ? 'point' : 'line';
        const name =
          names?.[index] ?? t(`drawing.part.${noun}`, {number: index + 1});
        const pen = penForPart(index);
        const isSelected = index === sketch.index;
        const colors = {
          borderColor: palette[isSelected ? pen.color : 'divider'],
          backgroundColor: palette[isSelected ? 'tint' : 'card'],
        };
        return (
          <Tappable
            key={index}
            role="tab"
            aria-label={speakSentence(name)}
            aria-selected={isSelected}
            onPress={() => onChange({...sketch, index, grip: 0})}
            style={[styles.tab, !isUpright && styles.inRow, colors]}>
            <Swatch pen={pen} shape={isSelected ? 'dot' : 'ring'} />
            <View aria-hidden style={styles.name}>
              <SentenceView
                sentence={name}
                variant="caption"
                {...(isUpright && NARROW_NAME)}
              />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', flexGrow: 4, flexBasis: 170, gap: 2},
  uprightTabs: {width: '100%', gap: 4},
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.chip,
  },
  inRow: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 3,
    paddingHorizontal: 4,
  },
  name: {flexShrink: 1},
});
