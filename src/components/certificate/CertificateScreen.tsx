import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Certificate} from '../../climb/types';
import {sceneColors} from '../../config/scenery';
import {CARD_SHADOW, RADIUS} from '../../config/spacing';
import {LEGS} from '../../course/route';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMeasuredSize, type Size} from '../../hooks/useMeasuredSize';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {useServices} from '../../hooks/useServices';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import type {ImageSharing} from '../../services';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Label} from '../common/Label';
import {TopBar} from '../common/TopBar';
import {Fade} from '../scenery/Fade';
import {CERTIFICATE_SIZE, CertificateArt} from './CertificateArt';

interface CertificateScreenProps {
  name: string;
  certificate: Certificate;
  onBack(): void;
}

const WIDTHS = {legible: 190, largest: 480};
const GLOW_HEIGHT = 420;

/** The whole certificate shows, unless that would make it too small to read. */
function widthIn(room: Size): number {
  const showingAll =
    (room.height * CERTIFICATE_SIZE.width) / CERTIFICATE_SIZE.height;
  return Math.floor(
    Math.min(room.width, WIDTHS.largest, Math.max(WIDTHS.legible, showingAll)),
  );
}

export function CertificateScreen({
  name,
  certificate,
  onBack,
}: CertificateScreenProps) {
  const {imageSharing} = useServices();
  const edges = useScreenEdges();
  const isSideways = useSizes().sizeClass === 'landscape';
  const [room, {onLayout}] = useMeasuredSize();
  const picture = useRef<View>(null);
  const [status, setStatus] = useState<'ready' | 'busy' | 'failed'>('ready');
  const failure = status === 'failed' ? t('certificate.failed') : undefined;
  useAnnouncement(failure);

  async function handleExport(way: keyof ImageSharing) {
    if (status === 'busy') {
      return;
    }
    setStatus('busy');
    try {
      await imageSharing[way](picture, t('certificate.fileName'));
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  const {top, mid} = sceneColors(LEGS.length);
  const sky = {
    backgroundColor: top,
    paddingTop: isSideways ? edges.top : edges.belowTopBar,
    paddingLeft: edges.left,
    paddingRight: edges.right,
    paddingBottom: edges.bottom,
  };
  return (
    <View style={[styles.screen, isSideways && styles.sideways, sky]}>
      <Fade edge="bottom" color={mid} opacity={0.3} height={GLOW_HEIGHT} />
      <TopBar title={t('certificate.title')} onBack={onBack} />
      <ScrollView
        tabIndex={0}
        onLayout={onLayout}
        contentContainerStyle={styles.stage}>
        {room && (
          <View style={styles.mount}>
            <CertificateArt
              ref={picture}
              name={name}
              certificate={certificate}
              width={widthIn(room)}
            />
          </View>
        )}
      </ScrollView>
      <View style={[styles.actions, isSideways && styles.beside]}>
        {failure !== undefined && (
          <Label color="gold" centered>
            {failure}
          </Label>
        )}
        <ButtonRow
          minor={
            <Button
              kind="glass"
              icon="download"
              label={t('certificate.save')}
              onPress={() => handleExport('save')}
            />
          }>
          <Button
            kind="onward"
            icon="share"
            label={t('certificate.share')}
            onPress={() => handleExport('share')}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, gap: 14},
  sideways: {flexDirection: 'row-reverse'},
  beside: {width: '42%', alignSelf: 'flex-end'},
  stage: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  mount: {
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    boxShadow: CARD_SHADOW,
  },
  actions: {
    width: '100%',
    maxWidth: WIDTHS.largest,
    alignSelf: 'center',
    gap: 8,
  },
});
