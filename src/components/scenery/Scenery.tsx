import {memo} from 'react';
import {Image, StyleSheet, View, type ImageProps} from 'react-native';
import {FIXED_COLORS} from '../../config/palette';
import {sceneColors} from '../../config/scenery';
import {useMeasuredUnlessKnown, type Size} from '../../hooks/useMeasuredSize';
import {Kept} from '../common/Kept';
import {Fade} from './Fade';
import {sceneImages} from './sceneImages';

interface SceneryProps {
  legIndex: number;
  /** Melts into plain sky above, on which white words can stand. */
  hasTitle?: boolean;
  /** From a parent that measures itself anyway. */
  shape?: ReturnType<typeof sceneShape> | null;
}

/** A space flatter than this would crop the peaks off the phone scene. */
const WIDE_ASPECT = 1.5;

/** In a taller space the sky goes on above the scene. */
const TALLEST_ASPECT = 0.92;

/** Without the height, which changes with every line of work. */
export function sceneShape({width, height}: Size) {
  return {width, isWide: width > height * WIDE_ASPECT};
}

const Scene = memo(function Scene({source}: Pick<ImageProps, 'source'>) {
  return <Image source={source} fadeDuration={0} style={styles.scene} />;
});

/** A leg's scene, filling its parent and melting into the ground below it. */
export const Scenery = memo(function Scenery({
  legIndex,
  hasTitle,
  shape: known,
}: SceneryProps) {
  const [shape, measuring] = useMeasuredUnlessKnown(sceneShape, known);
  const {top, near} = sceneColors(legIndex);
  const {phone, wide} = sceneImages(legIndex);
  const frame = shape && [
    styles.scene,
    {maxHeight: shape.width / TALLEST_ASPECT},
  ];
  return (
    <View
      aria-hidden
      {...measuring}
      style={[StyleSheet.absoluteFill, styles.sky, {backgroundColor: top}]}>
      {shape && (
        <>
          <Kept style={frame}>{shape.isWide && <Scene source={wide} />}</Kept>
          <Kept style={frame}>{!shape.isWide && <Scene source={phone} />}</Kept>
          {hasTitle ? (
            <Fade edge="top" color={top} height="20%" />
          ) : (
            <Fade
              edge="top"
              color={FIXED_COLORS.dim}
              opacity={0.4}
              height="33%"
            />
          )}
          <Fade edge="bottom" color={near} height="10%" />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sky: {justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none'},
  scene: {width: '100%', height: '100%'},
});
