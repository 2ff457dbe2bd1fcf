import type {ReactNode} from 'react';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {TextButton} from '../common/TextButton';

interface TimeDialogProps {
  /** Absent while the field holds no whole time. */
  onSave?(): void;
  onDismiss(): void;
  children: ReactNode;
}

/** Holds the device's own time field, where that brings no dialog. */
export function TimeDialog({onSave, onDismiss, children}: TimeDialogProps) {
  return (
    <Dialog title={t('settings.reminderTime')} onDismiss={onDismiss}>
      {children}
      <Button
        kind="work"
        label={t('settings.saveTime')}
        disabled={!onSave}
        onPress={onSave}
      />
      <TextButton label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
