import type {ComponentProps} from 'react';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';

/** A card that is one row. */
export function RowCard(rowProps: ComponentProps<typeof ListRow>) {
  return (
    <RowGroup>
      <ListRow {...rowProps} />
    </RowGroup>
  );
}
