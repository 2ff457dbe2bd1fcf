import {StyleSheet, View} from 'react-native';
import {Label} from '../common/Label';

interface SkyTitleProps {
  title: string;
  detail: string;
}

export function SkyTitle({title, detail}: SkyTitleProps) {
  return (
    <View style={styles.words}>
      <Label variant="title" color="white" role="heading">
        {title}
      </Label>
      <Label color="white">{detail}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {gap: 2, paddingHorizontal: 8},
});
