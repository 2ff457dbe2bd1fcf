import {parseISO} from 'date-fns/parseISO';
import type {Ref} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Certificate} from '../../climb/types';
import {FINAL_TEST_RULES} from '../../config/climb';
import {FIXED_COLORS} from '../../config/palette';
import {legAt, LEGS} from '../../course/route';
import {IsDarkContext} from '../../hooks/usePalette';
import {TextScaleContext} from '../../hooks/useTextScale';
import {t} from '../../i18n';
import {BrandMark} from '../common/BrandMark';
import {Label} from '../common/Label';
import {PatchArt} from '../patches/PatchArt';
import {sceneImages} from '../scenery/sceneImages';
import {FittedName} from './FittedName';

interface CertificateArtProps {
  name: string;
  certificate: Certificate;
  width: number;
  ref: Ref<View>;
}

/** Every measure below is for this size, and scales with the width. */
export const CERTIFICATE_SIZE = {width: 350, height: 620};

const PAPER = '#FFF9EA';

function Poster({unit}: {unit: number}) {
  const summit = legAt(LEGS.length);
  return (
    <View style={[styles.poster, {paddingTop: 16 * unit}]}>
      <Image
        source={sceneImages(summit.index).phone}
        fadeDuration={0}
        style={styles.scene}
      />
      <Label
        variant="overline"
        color="white"
        size={42 * unit}
        style={{letterSpacing: 7 * unit}}>
        {t('certificate.mountain')}
      </Label>
      <Label
        weight="medium"
        color="white"
        size={14 * unit}
        style={{letterSpacing: unit}}>
        {t('certificate.span', {meters: summit.endAltitudeM})}
      </Label>
    </View>
  );
}

function Footer({date, unit}: {date: string; unit: number}) {
  return (
    <View style={[styles.footer, {marginTop: 14 * unit}]}>
      <View style={styles.corner}>
        <Label variant="overline" color="amberInk" size={12 * unit}>
          {t('certificate.summited')}
        </Label>
        <Label weight="medium" size={14 * unit}>
          {date}
        </Label>
      </View>
      <PatchArt id="whole-route" size={90 * unit} />
      <View style={[styles.corner, styles.brand]}>
        <BrandMark height={18 * unit} />
        <Label weight="bold" size={17 * unit}>
          {t('certificate.brand')}
        </Label>
      </View>
    </View>
  );
}

/** A picture, so it looks the same in dark mode and at any text size. */
export function CertificateArt({
  name,
  certificate,
  width,
  ref,
}: CertificateArtProps) {
  const unit = width / CERTIFICATE_SIZE.width;
  const date = t('patches.date', {date: parseISO(certificate.date)});
  const deed = t('certificate.deed', {
    score: certificate.score,
    total: FINAL_TEST_RULES.total,
  });

  return (
    <IsDarkContext value={false}>
      <TextScaleContext value={1}>
        <View
          ref={ref}
          collapsable={false}
          accessible
          role="img"
          aria-label={t('certificate.spoken', {name, deed, date})}
          style={[
            styles.paper,
            {width, height: CERTIFICATE_SIZE.height * unit, padding: 10 * unit},
          ]}>
          <View style={[styles.frame, {borderRadius: 14 * unit}]}>
            <Poster unit={unit} />
            <View
              style={[
                styles.citation,
                {padding: 16 * unit, paddingBottom: 10 * unit},
              ]}>
              <Label variant="overline" color="amberInk" size={12 * unit}>
                {t('certificate.heading')}
              </Label>
              <FittedName
                name={name}
                largestSize={40 * unit}
                width={296 * unit}
              />
              <Label
                color="muted"
                size={16 * unit}
                centered
                style={{width: 270 * unit}}>
                {deed}
              </Label>
              <Footer date={date} unit={unit} />
            </View>
          </View>
        </View>
      </TextScaleContext>
    </IsDarkContext>
  );
}

const styles = StyleSheet.create({
  paper: {backgroundColor: PAPER},
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: FIXED_COLORS.amber,
  },
  poster: {flex: 1, alignItems: 'center'},
  scene: {position: 'absolute', top: 0, width: '100%', height: '100%'},
  citation: {alignItems: 'center'},
  footer: {flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch'},
  corner: {flex: 1},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
});
