import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {sceneColors} from '../../../config/scenery';
import {COLUMN_WIDTH} from '../../../config/spacing';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {useSizes} from '../../../hooks/useSizes';
import {Dock} from '../../common/Dock';
import {Sky} from '../sky/Sky';
import {useSceneLeg} from '../sky/useSceneLeg';
import type {LayoutProps} from './types';

interface ColumnFrameProps extends Pick<LayoutProps, 'open' | 'hasSky'> {
  /** The scratchpad takes the dock's room, and all that the sky can spare. */
  isScratching: boolean;
  dock: ReactNode;
  dockStyle?: StyleProp<ViewStyle>;
  columnStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const useColumnGap = () => useSizes().gutter - 2;

/** An upright screen: the sky, a column of cards and the dock. */
export function ColumnFrame({
  open,
  hasSky,
  isScratching,
  dock,
  dockStyle,
  columnStyle,
  children,
}: ColumnFrameProps) {
  const leg = useSceneLeg(open);
  const {gutter, isTight} = useSizes();
  const {bottom} = useScreenEdges();
  const gap = useColumnGap();
  const spacing = {
    gap,
    maxWidth: COLUMN_WIDTH + 2 * gutter,
    paddingHorizontal: gutter,
    paddingBottom: isScratching ? bottom : gap,
  };
  return (
    <View
      style={[styles.screen, {backgroundColor: sceneColors(leg.index).near}]}>
      <Sky open={open} leg={leg} isCovered={!hasSky} />
      <View
        style={[
          styles.column,
          spacing,
          !hasSky && styles.growing,
          isScratching && styles.filling,
          columnStyle,
        ]}>
        {children}
      </View>
      <Dock
        style={[
          dockStyle,
          isTight && styles.tightDock,
          isScratching && styles.away,
        ]}>
        {dock}
      </Dock>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  column: {
    width: '100%',
    minHeight: 96,
    alignSelf: 'center',
    justifyContent: 'flex-end',
  },
  growing: {flexGrow: 1},
  filling: {height: '100%'},
  tightDock: {gap: 6},
  away: {display: 'none'},
});
