import {t} from '../../i18n';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';

interface LeaveDialogProps {
  onStay(): void;
  onLeave(): void;
}

/** Asks before a half-typed problem is lost. */
export function LeaveDialog({onStay, onLeave}: LeaveDialogProps) {
  return (
    <Dialog
      title={t('homework.leave.title')}
      message={t('homework.leave.message')}
      onDismiss={onStay}>
      <Button kind="work" label={t('homework.leave.stay')} onPress={onStay} />
      <Button
        kind="danger"
        label={t('homework.leave.confirm')}
        onPress={onLeave}
      />
    </Dialog>
  );
}
