import {parseISO} from 'date-fns/parseISO';
import {StyleSheet, View} from 'react-native';
import type {Miss} from '../../climb/types';
import {RADIUS} from '../../config/spacing';
import {skillById} from '../../course/route';
import {usePalette} from '../../hooks/usePalette';
import {t} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {Tappable} from '../common/Tappable';
import {SentenceView} from '../math/SentenceView';
import {Section} from './Section';

function MissRow({miss, onPress}: {miss: Miss; onPress(): void}) {
  const {tint} = usePalette();
  const skill = skillById(miss.origin.skillId).title;
  const day = t('logbook.day', {date: parseISO(miss.date)});
  const sentence = miss.math ? `\`${miss.math}\`` : miss.title;
  return (
    <Tappable
      aria-label={t('logbook.retry', {problem: speakSentence(sentence)})}
      onPress={onPress}
      style={[styles.row, {backgroundColor: tint}]}>
      <View style={styles.words}>
        <SentenceView sentence={sentence} variant="row" />
        <Label variant="caption" color="muted">
          {t('logbook.missedOn', {skill, day})}
        </Label>
      </View>
      <Icon name="rotateCcw" color="accent" />
    </Tappable>
  );
}

interface RecentMissesProps {
  misses: Miss[];
  onRetry(miss: Miss): void;
}

export function RecentMisses({misses, onRetry}: RecentMissesProps) {
  return (
    <Section title={t('logbook.misses')}>
      <Label variant="caption" color="muted">
        {t('logbook.missesHelp')}
      </Label>
      {misses.map((miss, index) => (
        <MissRow key={index} miss={miss} onPress={() => onRetry(miss)} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.chip,
  },
  words: {flex: 1, gap: 2},
});
