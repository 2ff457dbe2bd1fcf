import {StyleSheet} from 'react-native';
import {FIXED_COLORS} from '../../config/palette';
import {RADIUS} from '../../config/spacing';
import {t} from '../../i18n';
import {Avatar} from '../climbers/Avatar';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {PILL_TEXT_SCALE, Pill} from '../common/Pill';
import {Tappable} from '../common/Tappable';
import {TopBar} from '../common/TopBar';

interface HomeTopBarProps {
  name: string;
  streakDays: number;
  onSwitch(): void;
}

export function HomeTopBar({name, streakDays, onSwitch}: HomeTopBarProps) {
  const switcher = (
    <Tappable
      aria-label={t('home.switchClimber', {name})}
      onPress={onSwitch}
      style={styles.switcher}>
      <Avatar name={name} />
      <Label
        variant="row"
        color="white"
        maxScale={PILL_TEXT_SCALE}
        numberOfLines={1}
        style={styles.name}>
        {name}
      </Label>
      <Icon name="chevronDown" color="white" size={18} />
    </Tappable>
  );
  return (
    <TopBar leading={switcher}>
      <Pill icon="flame" label={t('home.streak', {days: streakDays})} />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.pill,
  },
  name: {flexShrink: 1},
});
