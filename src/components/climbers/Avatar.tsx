import {StyleSheet, View} from 'react-native';
import {DARK_PALETTE} from '../../config/palette';
import {Label} from '../common/Label';

export function Avatar({name}: {name: string}) {
  const [initial = ''] = Array.from(name);
  return (
    <View aria-hidden style={styles.disc}>
      <Label weight="bold" color="night" maxScale={1}>
        {initial.toUpperCase()}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: DARK_PALETTE.accent,
  },
});
