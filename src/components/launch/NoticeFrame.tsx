import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useActions} from '../../hooks/useActions';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppStore} from '../../hooks/useAppStore';
import {usePalette} from '../../hooks/usePalette';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {t} from '../../i18n';
import type {Notice} from '../../state/types';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {PILL_TEXT_SCALE, PillButton} from '../common/Pill';

function NoticeBanner({notice}: {notice: Notice}) {
  const {dismissNotice} = useActions();
  const palette = usePalette();
  const {top, left, right} = useScreenEdges();
  const text = t(`storage.${notice}`);
  useAnnouncement(text);
  return (
    <View
      style={[
        styles.banner,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
        {backgroundColor: palette.radio, borderColor: palette.amber},
      ]}>
      <Icon name="warning" color="amber" />
      <Label
        variant="caption"
        color="white"
        maxScale={PILL_TEXT_SCALE}
        style={styles.fill}>
        {text}
      </Label>
      <PillButton
        icon="x"
        label={t('common.dismiss')}
        onPress={() => dismissNotice(notice)}
      />
    </View>
  );
}

/** Shows trouble with the storage above the screen, so that it covers no control. */
export function NoticeFrame({children}: {children: ReactNode}) {
  const notice = useAppStore(state => state.notices.at(-1));
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      {notice && <NoticeBanner notice={notice} />}
      <SafeAreaInsetsContext value={notice ? {...insets, top: 0} : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingBottom: 8,
    borderBottomWidth: 2,
  },
});
