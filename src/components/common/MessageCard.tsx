import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from './Card';
import {Label} from './Label';

interface MessageCardProps {
  title: string;
  message?: string;
  /** The buttons. */
  children: ReactNode;
}

export function MessageCard({title, message, children}: MessageCardProps) {
  return (
    <Card style={styles.card}>
      <Label variant="heading" role="heading">
        {title}
      </Label>
      {message !== undefined && <Label color="muted">{message}</Label>}
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, padding: 20},
  actions: {gap: 8, marginTop: 10},
});
