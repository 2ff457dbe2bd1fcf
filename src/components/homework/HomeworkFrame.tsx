import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {playingLeg} from '../../climb/legs';
import {sceneColors} from '../../config/scenery';
import {COLUMN_WIDTH} from '../../config/spacing';
import {useAppStore} from '../../hooks/useAppStore';
import {useClimb} from '../../hooks/useClimb';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {Card} from '../common/Card';
import {Dock} from '../common/Dock';
import {TopBar} from '../common/TopBar';
import {InputPanel} from '../practice/layouts/InputPanel';
import {Overflow} from '../common/Overflow';
import {Scenery} from '../scenery/Scenery';

interface HomeworkFrameProps {
  input: ReactNode;
  buttons: ReactNode;
  onBack(): void;
  children: ReactNode;
}

const StillTopBar = memo(TopBar);

/** A card over the keypad, or beside it where the device lies on its side. */
export function HomeworkFrame({
  input,
  buttons,
  onBack,
  children,
}: HomeworkFrameProps) {
  const {hasTwoColumns: isSideways, isTight, gutter} = useSizes();
  const {belowTopBar, left, right, bottom} = useScreenEdges();
  const isUnlocked = useAppStore(state => state.isUnlocked);
  const legIndex = playingLeg(useClimb().standing, isUnlocked).index;
  const scenery = <Scenery legIndex={legIndex} />;
  const column = {
    maxWidth: COLUMN_WIDTH + 2 * gutter,
    paddingLeft: left,
    paddingRight: gutter,
    paddingBottom: isSideways ? bottom : gutter,
  };
  return (
    <View
      style={[
        styles.fill,
        isSideways && styles.sideways,
        {backgroundColor: sceneColors(legIndex).near},
      ]}>
      {isSideways && scenery}
      <StillTopBar title={t('homework.title')} onBack={onBack} />
      <View style={styles.fill}>
        <View style={[styles.sky, {minHeight: belowTopBar}]}>
          {!isSideways && scenery}
        </View>
        <View style={[styles.column, column]}>
          <Card isTight={isTight} style={styles.card}>
            <Overflow ground="card">
              <View style={{gap: isTight ? 4 : 8}}>{children}</View>
            </Overflow>
          </Card>
          {isSideways && buttons}
        </View>
      </View>
      {isSideways ? (
        <InputPanel
          style={[styles.panel, {marginRight: right, marginBottom: bottom}]}>
          {input}
        </InputPanel>
      ) : (
        <Dock>
          {input}
          {buttons}
        </Dock>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  sideways: {flexDirection: 'row'},
  sky: {flexGrow: 1},
  column: {width: '100%', flexShrink: 1, alignSelf: 'center', gap: 8},
  card: {flexShrink: 1},
  panel: {flex: 1, alignSelf: 'flex-end'},
});
