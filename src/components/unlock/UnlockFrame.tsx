import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {RADIUS} from '../../config/spacing';
import {PREVIEWED_LEGS, UNLOCK_SCENE} from '../../config/unlock';
import {useSizes} from '../../hooks/useSizes';
import {useHasLargeText} from '../../hooks/useTextScale';
import {Card} from '../common/Card';
import {Dock} from '../common/Dock';
import {Label} from '../common/Label';
import {TopBar} from '../common/TopBar';
import {sceneImages} from '../scenery/sceneImages';
import {ScreenFrame} from '../scenery/ScreenFrame';

interface UnlockFrameProps {
  title: string;
  message: string;
  /** The store's news and the buttons. A small screen keeps them in view. */
  footer: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

export function UnlockFrame({
  title,
  message,
  footer,
  onClose,
  children,
}: UnlockFrameProps) {
  const {isTight, sizeClass} = useSizes();
  const isDocked = !useHasLargeText() && isTight;
  return (
    <ScreenFrame
      legIndex={UNLOCK_SCENE}
      sceneHeight={20}
      topBar={<TopBar onClose={onClose} />}
      dock={
        isDocked && (
          <Dock>
            <View>{footer}</View>
          </Dock>
        )
      }>
      <Card>
        <Label variant="title" role="heading">
          {title}
        </Label>
        <Label color="muted" style={styles.message}>
          {message}
        </Label>
        {sizeClass !== 'landscape' && (
          <View aria-hidden style={styles.previews}>
            {PREVIEWED_LEGS.map(legIndex => (
              <View key={legIndex} style={styles.preview}>
                <Image
                  source={sceneImages(legIndex).small}
                  style={styles.scene}
                />
              </View>
            ))}
          </View>
        )}
        {children}
        {!isDocked && <View style={styles.footer}>{footer}</View>}
      </Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  message: {marginTop: 4},
  previews: {flexDirection: 'row', gap: 6, marginTop: 12},
  preview: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  scene: {width: '100%', height: '100%'},
  footer: {gap: 2, marginTop: 12},
});
