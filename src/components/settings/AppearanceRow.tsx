import {useState} from 'react';
import {View} from 'react-native';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {Icon} from '../common/Icon';
import {Tappable} from '../common/Tappable';
import {SettingRow} from './SettingRow';

const CHOICES = [
  {appearance: 'system', icon: 'sunMoon'},
  {appearance: 'light', icon: 'sun'},
  {appearance: 'dark', icon: 'moon'},
] as const;

export function AppearanceRow() {
  const {changeSettings} = useActions();
  const chosen = useAppStore(state => state.settings.appearance);
  const [isChoosing, setChoosing] = useState(false);
  const handleDone = () => setChoosing(false);
  const title = t('settings.appearance');
  return (
    <>
      <SettingRow
        icon="sunMoon"
        title={title}
        value={t(`settings.appearances.${chosen}`)}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Dialog title={title} onDismiss={handleDone}>
          <View role="radiogroup" aria-label={title}>
            {CHOICES.map(({appearance, icon}) => (
              <Tappable
                key={appearance}
                role="radio"
                aria-checked={appearance === chosen}
                onPress={() => changeSettings({appearance})}>
                <SettingRow
                  icon={icon}
                  title={t(`settings.appearances.${appearance}`)}
                  trailing={
                    appearance === chosen && (
                      <Icon name="check" color="accent" strokeWidth={3} />
                    )
                  }
                />
              </Tappable>
            ))}
          </View>
          <Button kind="work" label={t('settings.done')} onPress={handleDone} />
        </Dialog>
      )}
    </>
  );
}
