import {StyleSheet, View, type ViewProps} from 'react-native';
import {CARD_SHADOW, RADIUS, SPACE} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';

export function Card({style, ...viewProps}: ViewProps) {
  const {card, cardBorder} = usePalette();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: card, borderColor: cardBorder},
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.cardPadding,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
  },
});
