import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../config/spacing';
import {TIERS, type Tier} from '../../course/problem';
import {usePalette} from '../../hooks/usePalette';
import {t, type Sentence} from '../../i18n';
import {Label} from '../common/Label';
import {Tappable} from '../common/Tappable';
import type {ReadingAction} from './reading';
import {SectionTitle} from './SectionTitle';

interface ExampleHeaderProps {
  title: Sentence;
  tier: Tier;
  dispatch(action: ReadingAction): void;
}

const TAB_TEXT_SCALE = 1.4;

export const ExampleHeader = memo(function ExampleHeader({
  title,
  tier,
  dispatch,
}: ExampleHeaderProps) {
  const {divider, accent} = usePalette();
  return (
    <View style={styles.header}>
      <View role="tablist" style={[styles.tabs, {borderColor: divider}]}>
        {TIERS.map(option => (
          <Tappable
            key={option}
            role="tab"
            aria-selected={option === tier}
            onPress={() => dispatch({type: 'tier', tier: option})}
            style={styles.tab}>
            <Label
              weight="medium"
              color={option === tier ? 'accent' : 'muted'}
              maxScale={TAB_TEXT_SCALE}>
              {t(`lesson.tiers.${option}`)}
            </Label>
            {option === tier && (
              <View style={[styles.underline, {backgroundColor: accent}]} />
            )}
          </Tappable>
        ))}
      </View>
      <SectionTitle overline={t('lesson.example')} title={title} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {paddingBottom: 2},
  tabs: {flexDirection: 'row', marginBottom: 14, borderBottomWidth: 1},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
  },
  underline: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: -2,
    height: 3,
    borderRadius: 2,
  },
});
