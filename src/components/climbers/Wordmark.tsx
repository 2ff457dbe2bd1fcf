import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {BrandMark} from '../common/BrandMark';
import {Label} from '../common/Label';

export function Wordmark() {
  return (
    <View style={styles.block}>
      <View style={styles.name}>
        <BrandMark height={50} />
        <Label
          variant="altitude"
          size={48}
          color="white"
          maxScale={1}
          role="heading">
          {t('common.appName')}
        </Label>
      </View>
      <Label weight="medium" color="white" maxScale={1.3} centered>
        {t('climbers.tagline')}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {alignItems: 'center', gap: 10},
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});
