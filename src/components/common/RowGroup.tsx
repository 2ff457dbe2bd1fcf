import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from './Card';

/** A card of list rows. */
export function RowGroup({children}: {children: ReactNode}) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2, paddingHorizontal: 13},
});
