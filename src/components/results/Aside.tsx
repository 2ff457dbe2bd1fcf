import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import type {Sentence} from '../../i18n';
import {Label} from '../common/Label';
import {SentenceView} from '../math/SentenceView';

interface AsideProps {
  heading: string;
  sentence: Sentence;
}

export function Aside({heading, sentence}: AsideProps) {
  const {amberTint} = usePalette();
  return (
    <View style={[styles.aside, {backgroundColor: amberTint}]}>
      <Label variant="overline" color="amberInk">
        {heading}
      </Label>
      <SentenceView sentence={sentence} />
    </View>
  );
}

const styles = StyleSheet.create({
  aside: {
    gap: 3,
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderRadius: RADIUS.button,
  },
});
