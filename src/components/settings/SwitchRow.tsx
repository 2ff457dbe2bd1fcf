import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {DURATION} from '../../config/motion';
import {FIXED_COLORS} from '../../config/palette';
import {useIsStill} from '../../hooks/useIsStill';
import {usePalette} from '../../hooks/usePalette';
import {t} from '../../i18n';
import {Icon, type IconName} from '../common/Icon';
import {Label} from '../common/Label';
import {Tappable} from '../common/Tappable';
import {SettingRow} from './SettingRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const KNOB = 26;
const TRAVEL = 20;
const RIM = 3;

/** A switch that the whole row works. It shows its state by word and tick, not only by color. */
export function SwitchRow({icon, title, isOn, onChange}: SwitchRowProps) {
  const {primary, outline} = usePalette();
  const slide = {
    transform: [{translateX: isOn ? TRAVEL : 0}],
    transitionDuration: useIsStill() ? 0 : DURATION.reducedFade,
  };
  const state = (
    <View aria-hidden style={styles.state}>
      <Label variant="caption" color="muted" maxScale={1.3}>
        {t(isOn ? 'settings.on' : 'settings.off')}
      </Label>
      <View style={[styles.track, {backgroundColor: isOn ? primary : outline}]}>
        <Animated.View
          style={[styles.knob, slide, {transitionProperty: 'transform'}]}>
          {isOn && (
            <Icon name="check" color="primary" size={15} strokeWidth={3} />
          )}
        </Animated.View>
      </View>
    </View>
  );
  return (
    <Tappable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <SettingRow icon={icon} title={title} trailing={state} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  state: {flexDirection: 'row', alignItems: 'center', gap: 8},
  track: {width: KNOB + TRAVEL + 2 * RIM, padding: RIM, borderRadius: KNOB},
  knob: {
    width: KNOB,
    height: KNOB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: KNOB / 2,
    backgroundColor: FIXED_COLORS.white,
  },
});
