import {StyleSheet, View} from 'react-native';
import {useAppStore} from '../../hooks/useAppStore';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {Avatar} from '../climbers/Avatar';
import {Icon} from '../common/Icon';
import {SettingRow} from './SettingRow';

interface ClimbersRowProps {
  onPress(): void;
}

export function ClimbersRow({onPress}: ClimbersRowProps) {
  const climbers = useAppStore(state => state.climbers);
  const mostAvatars = useSizes().isTight ? 1 : 3;
  const avatars = (
    <View style={styles.avatars}>
      {climbers.slice(0, mostAvatars).map(({climber}) => (
        <Avatar key={climber.id} name={climber.name} />
      ))}
      <Icon name="chevronRight" color="muted" />
    </View>
  );
  return (
    <SettingRow
      icon="users"
      title={t('settings.climbers')}
      trailing={avatars}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  avatars: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
