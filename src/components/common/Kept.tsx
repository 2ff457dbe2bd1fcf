import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

interface KeptProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * For a part that often comes and goes. Given no children, it hides its last
 * ones and keeps them mounted, so that they need not be built again.
 */
export function Kept({style, children}: KeptProps) {
  const [last, setLast] = useState(children);
  if (children && children !== last) {
    setLast(children);
  }
  return last && <View style={children ? style : styles.away}>{last}</View>;
}

const styles = StyleSheet.create({
  away: {display: 'none'},
});
