import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {Leg} from '../../course/route';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {Label} from '../common/Label';

interface AltimeterProps {
  altitudeM: number;
  leg: Leg;
  style?: StyleProp<ViewStyle>;
}

export function Altimeter({
  altitudeM,
  leg: {index, title},
  style,
}: AltimeterProps) {
  const {isTight} = useSizes();
  // Any larger, and a small screen's words would leave the plain sky.
  const maxScale = isTight ? 1.3 : undefined;
  return (
    <View style={style}>
      <Label variant="overline" color="gold" maxScale={maxScale}>
        {t('home.altitude')}
      </Label>
      <Label
        variant="altitude"
        size={isTight ? 44 : undefined}
        color="white"
        role="heading">
        {t('home.altitudeNumber', {meters: altitudeM})}
        <Label variant="heading" color="white">
          {t('home.altitudeUnit')}
        </Label>
      </Label>
      <Label
        variant={isTight ? 'caption' : 'body'}
        color="white"
        maxScale={maxScale}>
        {t('route.legAndTitle', {index, title})}
      </Label>
    </View>
  );
}
