import type {ComponentProps} from 'react';
import {useHasLargeText} from '../../hooks/useTextScale';
import {Badge} from '../common/Badge';
import {ListRow} from '../common/ListRow';

interface SettingRowProps extends ComponentProps<typeof ListRow> {
  value?: string;
}

/** With large text, the icon gives way and the value goes under the title. */
export function SettingRow({icon, value, ...rowProps}: SettingRowProps) {
  return useHasLargeText() ? (
    <ListRow detail={value} {...rowProps} />
  ) : (
    <ListRow
      icon={icon}
      trailing={value ? <Badge isLarge label={value} /> : undefined}
      {...rowProps}
    />
  );
}
