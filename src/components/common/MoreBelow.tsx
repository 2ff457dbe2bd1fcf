import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import {t} from '../../i18n';
import {Icon} from './Icon';
import {Label} from './Label';
import {PILL_TEXT_SCALE} from './Pill';
import {Tappable} from './Tappable';

interface MoreBelowProps {
  /** Puts away what is taking the room. Without it, the rest is a scroll away. */
  onMakeRoom?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Marks the edge where content is cut off. */
export function MoreBelow({onMakeRoom, style}: MoreBelowProps) {
  const {primary, key, outline} = usePalette();
  if (!onMakeRoom) {
    return (
      <View
        aria-hidden
        style={[
          styles.corner,
          style,
          styles.cue,
          {backgroundColor: key, borderColor: outline},
        ]}>
        <Icon name="chevronDown" color="accent" size={18} />
      </View>
    );
  }
  return (
    <Tappable onPress={onMakeRoom} style={[styles.corner, style]}>
      <View style={[styles.pill, {backgroundColor: primary}]}>
        <Label
          variant="caption"
          weight="medium"
          color="white"
          maxScale={PILL_TEXT_SCALE}>
          {t('common.seeAll')}
        </Label>
        <Icon name="chevronDown" color="white" size={18} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
  },
  cue: {
    padding: 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADIUS.pill,
  },
});
