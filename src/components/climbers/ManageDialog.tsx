import {useState} from 'react';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {TextButton} from '../common/TextButton';

interface ManageDialogProps {
  name: string;
  onRename(): void;
  onDelete(): void;
  onDismiss(): void;
}

export function ManageDialog({
  name,
  onRename,
  onDelete,
  onDismiss,
}: ManageDialogProps) {
  const [isConfirming, setConfirming] = useState(false);
  const question = t('climbers.confirmTitle', {name});
  useAnnouncement(isConfirming ? question : undefined);

  // Keep takes the place and the focus of Delete, so a double tap deletes nobody.
  return isConfirming ? (
    <Dialog
      title={question}
      message={t('climbers.confirmMessage')}
      onDismiss={onDismiss}>
      <Button
        key="middle"
        kind="work"
        label={t('climbers.keep')}
        onPress={onDismiss}
      />
      <TextButton
        icon="trash"
        color="wrong"
        label={t('climbers.confirmDelete')}
        onPress={onDelete}
      />
    </Dialog>
  ) : (
    <Dialog title={name} onDismiss={onDismiss}>
      <Button
        kind="chip"
        icon="pencil"
        label={t('climbers.rename')}
        onPress={onRename}
      />
      <Button
        key="middle"
        kind="danger"
        icon="trash"
        label={t('climbers.delete')}
        onPress={() => setConfirming(true)}
      />
      <TextButton label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
