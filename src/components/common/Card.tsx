import {StyleSheet, View, type ViewProps} from 'react-native';
import {CARD_SHADOW, RADIUS, SPACE} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';

interface CardProps extends ViewProps {
  /** With less padding, where room is short. */
  isTight?: boolean;
}

export function Card({isTight, style, ...viewProps}: CardProps) {
  const {card, cardBorder} = usePalette();
  return (
    <View
      style={[
        styles.card,
        isTight && styles.tight,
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
  tight: {paddingHorizontal: 12, paddingVertical: 10},
});
