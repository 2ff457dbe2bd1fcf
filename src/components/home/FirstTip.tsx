import {useTranslation} from 'react-i18next';
import {GlassNote} from '../common/GlassNote';
import {TextButton} from '../common/TextButton';

export function FirstTip({onDismiss}: {onDismiss(): void}) {
  const {t} = useTranslation();
  return (
    <GlassNote icon="lightbulb" text={t('home.tip')}>
      <TextButton label={t('home.gotIt')} color="gold" onPress={onDismiss} />
    </GlassNote>
  );
}
