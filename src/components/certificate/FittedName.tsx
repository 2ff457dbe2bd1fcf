import {useState} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {Label} from '../common/Label';

interface FittedNameProps {
  name: string;
  largestSize: number;
  width: number;
}

/** Room for any name to be measured on one line. */
const UNBOUNDED = 20_000;
/** Small type runs a little wider than it scales. */
const SAFETY = 0.96;
/** Tall enough for scripts that stack marks above and below their letters. */
const LEADING = 1.5;

/** A name that would have to shrink further than this takes a second line. */
const LEAST_ONE_LINE_SCALE = 0.42;
const TWO_LINES = {largestScale: 0.55, gain: 1.8};

function scaleFor(oneLineScale: number): number {
  return oneLineScale >= LEAST_ONE_LINE_SCALE
    ? Math.min(1, oneLineScale)
    : Math.min(TWO_LINES.largestScale, TWO_LINES.gain * oneLineScale);
}

/** No table of widths covers every script, so the name is first measured unseen. */
export function FittedName({name, largestSize, width}: FittedNameProps) {
  const [naturalWidth, setNaturalWidth] = useState(0);
  const size = largestSize * scaleFor((SAFETY * width) / naturalWidth);

  function handleLayout(event: LayoutChangeEvent) {
    setNaturalWidth(event.nativeEvent.layout.width);
  }

  return (
    <View style={[styles.frame, {width, minHeight: largestSize * LEADING}]}>
      <View style={[styles.ruler, styles.unseen]}>
        <Label
          weight="bold"
          size={largestSize}
          maxScale={1}
          onLayout={handleLayout}>
          {name}
        </Label>
      </View>
      <Label
        weight="bold"
        color="night"
        size={size}
        maxScale={1}
        centered
        style={[
          {lineHeight: size * LEADING},
          naturalWidth === 0 && styles.unseen,
        ]}>
        {name}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {justifyContent: 'center', overflow: 'hidden'},
  ruler: {position: 'absolute', width: UNBOUNDED, alignItems: 'flex-start'},
  unseen: {opacity: 0},
});
