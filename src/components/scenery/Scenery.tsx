import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../../config/palette';
import {sceneColors} from '../../config/scenery';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {Fade} from './Fade';
import {sceneImages} from './sceneImages';

interface SceneryProps {
  legIndex: number;
  /** Melts into plain sky above, on which white words can stand. */
  hasTitle?: boolean;
}

/** A space flatter than this would crop the peaks off the phone scene. */
const WIDE_ASPECT = 1.5;

/** In a taller space the sky goes on above the scene. */
const TALLEST_ASPECT = 0.92;

/** A leg's scene, filling its parent and melting into the ground below it. */
export const Scenery = memo(function Scenery({
  legIndex,
  hasTitle,
}: SceneryProps) {
  const [size, handleLayout] = useMeasuredSize();
  const {top, near} = sceneColors(legIndex);
  const {phone, wide} = sceneImages(legIndex);
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.sky, {backgroundColor: top}]}>
      {size && (
        <>
          <Image
            source={size.width > size.height * WIDE_ASPECT ? wide : phone}
            fadeDuration={0}
            style={[styles.scene, {maxHeight: size.width / TALLEST_ASPECT}]}
          />
          {hasTitle ? (
            <Fade edge="top" color={top} height={size.height / 5} />
          ) : (
            <Fade
              edge="top"
              color={FIXED_COLORS.dim}
              opacity={0.4}
              height={size.height / 3}
            />
          )}
          <Fade edge="bottom" color={near} height={size.height / 10} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sky: {justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none'},
  scene: {width: '100%', height: '100%'},
});
