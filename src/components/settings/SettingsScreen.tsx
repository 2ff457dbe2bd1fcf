import {BRAND_SCENE} from '../../config/scenery';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {usePlaySound} from '../../hooks/usePlaySound';
import {t} from '../../i18n';
import {Divider} from '../common/Divider';
import {GlassNote} from '../common/GlassNote';
import {RowGroup} from '../common/RowGroup';
import {TextButton} from '../common/TextButton';
import {TopBar} from '../common/TopBar';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {AppearanceRow} from './AppearanceRow';
import {ClimbersRow} from './ClimbersRow';
import {PurchaseRows} from './PurchaseRows';
import {ReminderRows} from './ReminderRows';
import {SwitchRow} from './SwitchRow';

interface SettingsScreenProps {
  onClimbers(): void;
  onUnlock(): void;
  onCredits(): void;
  onBack(): void;
}

export function SettingsScreen({
  onClimbers,
  onUnlock,
  onCredits,
  onBack,
}: SettingsScreenProps) {
  const {changeSettings} = useActions();
  const play = usePlaySound();
  const isSoundOn = useAppStore(state => state.settings.soundOn);

  function handleSound(soundOn: boolean) {
    changeSettings({soundOn});
    play('correct');
  }

  return (
    <ScreenFrame
      legIndex={BRAND_SCENE}
      sceneHeight={90}
      topBar={<TopBar title={t('settings.title')} onBack={onBack} />}>
      <RowGroup>
        <ClimbersRow onPress={onClimbers} />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="volume"
          title={t('settings.sound')}
          isOn={isSoundOn}
          onChange={handleSound}
        />
        <Divider />
        <ReminderRows />
        <Divider />
        <AppearanceRow />
      </RowGroup>
      <RowGroup>
        <PurchaseRows onUnlock={onUnlock} />
      </RowGroup>
      <GlassNote
        icon="shieldCheck"
        title={t('settings.privacyTitle')}
        text={t('settings.privacy')}
      />
      <TextButton
        color="mist"
        label={t('settings.credits.title')}
        onPress={onCredits}
      />
    </ScreenFrame>
  );
}
