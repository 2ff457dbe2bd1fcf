import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PILL_DETAIL_WIDTH} from '../../../config/practice';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useSizes} from '../../../hooks/useSizes';
import {useTextScale} from '../../../hooks/useTextScale';
import {Card} from '../../common/Card';
import {Dock} from '../../common/Dock';
import {Label} from '../../common/Label';
import {TopBar} from '../../common/TopBar';
import {ScreenFrame} from '../../scenery/ScreenFrame';
import {StatusPill} from '../sky/StatusPill';
import {TapGuard} from '../../common/TapGuard';

interface PauseFrameProps {
  legIndex: number;
  title: string;
  /** Stands in the sky, above the title. */
  emblem?: ReactNode;
  buttons: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function PauseFrame({
  legIndex,
  title,
  emblem,
  buttons,
  onClose,
  children,
}: PauseFrameProps) {
  const {width} = useSizes();
  const textScale = useTextScale();
  useAnnouncement(title);
  return (
    <ScreenFrame
      legIndex={legIndex}
      isSparse
      topBar={
        <TopBar onClose={onClose}>
          <StatusPill hasDetail={width >= PILL_DETAIL_WIDTH * textScale} />
        </TopBar>
      }
      hero={
        <>
          {emblem}
          <Label role="heading" variant="title" color="white" centered>
            {title}
          </Label>
        </>
      }
      dock={
        <Dock>
          <TapGuard scene={title}>{buttons}</TapGuard>
        </Dock>
      }>
      <Card style={styles.stack}>{children}</Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: {gap: 8},
});
