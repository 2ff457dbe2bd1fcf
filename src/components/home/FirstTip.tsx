import {t} from '../../i18n';
import {GlassNote} from '../common/GlassNote';
import {TextButton} from '../common/TextButton';

export function FirstTip({onDismiss}: {onDismiss(): void}) {
  return (
    <GlassNote icon="lightbulb" text={t('home.tip')}>
      <TextButton label={t('home.gotIt')} color="gold" onPress={onDismiss} />
    </GlassNote>
  );
}
