import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Patch} from '../../climb/history/patches';
import {MIN_TARGET} from '../../config/spacing';
import {LEGS, type Leg} from '../../course/route';
import {usePlaySound} from '../../hooks/usePlaySound';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {Label} from '../common/Label';
import {Pill} from '../common/Pill';
import {StampedPatch} from '../patches/StampedPatch';

interface ArrivalProps {
  leg: Leg;
  /** The camp's patch, or the one for the whole route. */
  patch: Pick<Patch, 'id' | 'legIndex'>;
}

const PATCH_SIZE = {regular: 148, tight: 108};

export function Arrival({leg, patch}: ArrivalProps) {
  const {isTight} = useSizes();
  const play = usePlaySound();
  useEffect(() => play('fanfare'), [play]);

  const campTitle =
    leg.index === LEGS.length ? 'results.summitReached' : 'results.campReached';
  return (
    <View style={styles.arrival}>
      <StampedPatch
        id={patch.id}
        legIndex={patch.legIndex}
        size={isTight ? PATCH_SIZE.tight : PATCH_SIZE.regular}
      />
      <Label variant="title" color="white" role="heading" centered>
        {t(patch.legIndex === undefined ? 'results.routeDone' : campTitle)}
      </Label>
      <Pill
        label={t('results.place', {
          camp: leg.campName,
          meters: leg.endAltitudeM,
        })}
        style={styles.place}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The patch rises between the top bar's corners.
  arrival: {alignItems: 'center', gap: 6, marginTop: -MIN_TARGET},
  place: {minHeight: 34},
});
