import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {DURATION} from '../../config/motion';
import {useScreenEdges} from '../../hooks/useScreenEdges';

interface ScrollPageProps {
  skyColor: string;
  children: ReactNode;
}

const SHADE_FROM = 12;

/** Once it scrolls, a band of sky keeps the top bar and the status bar legible. */
export function ScrollPage({skyColor, children}: ScrollPageProps) {
  const {belowTopBar} = useScreenEdges();
  const [isScrolled, setScrolled] = useState(false);
  return (
    <>
      <ScrollView
        tabIndex={0}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setScrolled(nativeEvent.contentOffset.y > SHADE_FROM)
        }
        contentContainerStyle={styles.page}>
        {children}
      </ScrollView>
      <Animated.View
        style={[
          styles.band,
          {
            height: belowTopBar,
            backgroundColor: skyColor,
            opacity: isScrolled ? 1 : 0,
          },
          {
            transitionProperty: 'opacity',
            transitionDuration: DURATION.reducedFade,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  band: {position: 'absolute', top: 0, left: 0, right: 0},
});
