import {useState} from 'react';
import {TimeDialog} from '../../src/components/settings/TimeDialog';
import {RADIUS} from '../../src/config/spacing';
import {useIsDark, usePalette} from '../../src/hooks/usePalette';
import {useTypeStyle} from '../../src/hooks/useTypeStyle';
import {t} from '../../src/i18n';
import type {TimePickerProps} from '../../src/services';

export function TimePicker({time, onPick, onDismiss}: TimePickerProps) {
  const {accent, card, ink} = usePalette();
  const {fontFamily, fontSize} = useTypeStyle({variant: 'title'});
  const colorScheme = useIsDark() ? 'dark' : 'light';
  const [typed, setTyped] = useState(time);
  return (
    <TimeDialog
      onSave={typed ? () => onPick(typed) : undefined}
      onDismiss={onDismiss}>
      <input
        type="time"
        aria-label={t('settings.reminderTime')}
        defaultValue={time}
        onChange={event => setTyped(event.target.value)}
        style={{
          padding: 12,
          border: `2px solid ${accent}`,
          borderRadius: RADIUS.button,
          background: card,
          color: ink,
          colorScheme,
          fontFamily,
          fontSize,
        }}
      />
    </TimeDialog>
  );
}
