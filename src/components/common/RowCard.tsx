import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from './Card';
import {ListRow} from './ListRow';

/** A card that is one row. */
export function RowCard(rowProps: ComponentProps<typeof ListRow>) {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2, paddingHorizontal: 13},
});
