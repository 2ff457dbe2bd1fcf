import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useScrollRoom} from '../../hooks/useScrollRoom';
import {Fade} from './Fade';

interface ScrollPageProps {
  skyColor: string;
  /** Above a dock, a page that is cut off can look complete, so it dips into this shade. */
  cutColor?: string;
  children: ReactNode;
}

const CUT_HEIGHT = 26;

/** Once it scrolls, a band of sky keeps the top bar and the status bar legible. */
export function ScrollPage({skyColor, cutColor, children}: ScrollPageProps) {
  const {belowTopBar} = useScreenEdges();
  const {scrollProps, isCutAbove, hasMoreBelow} = useScrollRoom();
  return (
    <View style={styles.room}>
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar={false}
        contentContainerStyle={styles.page}>
        {children}
      </ScrollView>
      {cutColor !== undefined && hasMoreBelow && (
        <Fade
          edge="bottom"
          color={cutColor}
          opacity={0.3}
          height={CUT_HEIGHT}
        />
      )}
      <View
        style={[
          styles.band,
          {height: belowTopBar},
          isCutAbove && {backgroundColor: skyColor},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1},
  page: {flexGrow: 1},
  band: {position: 'absolute', top: 0, left: 0, right: 0},
});
