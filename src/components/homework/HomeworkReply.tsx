import {StyleSheet, View} from 'react-native';
import type {HomeworkChoice, HomeworkReading} from '../../climb/homework/read';
import {legAt} from '../../course/route';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {t, type Sentence} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';
import {Button} from '../common/Button';
import {Label} from '../common/Label';
import {SentenceView} from '../math/SentenceView';
import {MoveChip} from '../practice/moves/MoveChip';

interface HomeworkReplyProps {
  /** A problem gets a reply only when its leg is locked. */
  reading: HomeworkReading;
  onChoose(choice: HomeworkChoice): void;
  onUnlock(): void;
}

function headline(reading: HomeworkReading): Sentence {
  switch (reading.kind) {
    case 'refused':
      return reading.reason;
    case 'choose':
      return t('homework.choose');
    case 'problem': {
      const {index, title} = legAt(reading.legIndex);
      return t('homework.locked', {index, title});
    }
  }
}

/** What stands between the typed problem and the work on it. */
export function HomeworkReply({
  reading,
  onChoose,
  onUnlock,
}: HomeworkReplyProps) {
  const sentence = headline(reading);
  useAnnouncement(speakSentence(sentence));
  return (
    <>
      <SentenceView
        sentence={sentence}
        variant={reading.kind === 'refused' ? 'row' : 'button'}
      />
      {reading.kind === 'choose' && (
        <View style={styles.choices}>
          {reading.choices.map(({choice, label}, place) => (
            <MoveChip
              key={place}
              label={label}
              onPress={() => onChoose(choice)}
            />
          ))}
        </View>
      )}
      {reading.kind === 'problem' && (
        <>
          <Label variant="caption" color="muted">
            {t('homework.lockedBody')}
          </Label>
          <Button
            kind="onward"
            icon="lockOpen"
            label={t('homework.unlock')}
            onPress={onUnlock}
            style={styles.unlock}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unlock: {marginTop: 4},
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
