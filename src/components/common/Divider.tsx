import {View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';

export function Divider() {
  const {divider} = usePalette();
  return <View style={{height: 1, backgroundColor: divider}} />;
}
