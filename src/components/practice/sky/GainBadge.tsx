import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {FIXED_COLORS} from '../../../config/palette';
import {CARD_SHADOW, MIN_TARGET, RADIUS} from '../../../config/spacing';
import {Icon, type IconName} from '../../common/Icon';
import {Label} from '../../common/Label';
import {Entrance} from '../parts/Entrance';

interface GainBadgeProps {
  label: string;
  icon: IconName;
  /** In the open sky it tilts and sparkles; in the top bar it is one more pill. */
  isInSky?: boolean;
}

const {amber, white} = FIXED_COLORS;

function Sparks({side}: {side: 'left' | 'right'}) {
  return (
    <View aria-hidden style={[styles.sparks, styles[side]]}>
      <Svg width={56} height={100}>
        <G strokeWidth={2.6} strokeLinecap="round">
          <Path d="M3 46l15 2M15 20l11 8M12 76l12-6" stroke={white} />
          <Path d="M42 5l5 11M38 93l6-9" stroke={amber} />
        </G>
      </Svg>
    </View>
  );
}

export function GainBadge({label, icon, isInSky}: GainBadgeProps) {
  return (
    <Entrance motion="gain">
      <View style={[styles.badge, isInSky && styles.tilted]}>
        {isInSky && (
          <>
            <Sparks side="left" />
            <Sparks side="right" />
            <Icon name={icon} color="night" strokeWidth={2.8} />
          </>
        )}
        <Label
          variant={isInSky ? 'heading' : 'row'}
          weight="bold"
          color="night"
          maxScale={1}
          numberOfLines={1}>
          {label}
        </Label>
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: MIN_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: amber,
  },
  tilted: {
    borderWidth: 2,
    borderColor: white,
    boxShadow: CARD_SHADOW,
    transform: [{rotate: '-5deg'}],
  },
  sparks: {position: 'absolute', top: -30},
  left: {left: -30},
  right: {right: -30, transform: [{rotate: '180deg'}]},
});
