import {StyleSheet, View} from 'react-native';
import {BRAND_SCENE, sceneColors} from '../../config/scenery';
import {BrandMark} from '../common/BrandMark';

export function Splash() {
  return (
    <View style={styles.splash}>
      <BrandMark height={80} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: sceneColors(BRAND_SCENE).near,
  },
});
