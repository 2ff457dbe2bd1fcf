import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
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
  useAnnouncement(title);
  return (
    <ScreenFrame
      legIndex={legIndex}
      topBar={
        <TopBar onClose={onClose}>
          <StatusPill hasDetail />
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
          <TapGuard scene={title} style={styles.stack}>
            {buttons}
          </TapGuard>
        </Dock>
      }>
      <Card style={styles.stack}>{children}</Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: {gap: 8},
});
