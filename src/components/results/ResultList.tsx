import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Work} from '../../climb/work/types';
import {skillById} from '../../course/route';
import {t} from '../../i18n';
import {Divider} from '../common/Divider';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {ResultMark} from '../common/ResultMark';
import {Tappable} from '../common/Tappable';
import {SentenceView} from '../math/SentenceView';
import {givenAnswer, rightAnswer} from './answers';

interface ResultListProps {
  results: Work[];
  onReview(index: number): void;
}

/** Only a typed answer is short enough for a row. The others wait in the review. */
function TypedAnswers({work}: {work: Work}) {
  if (work.problem.expected.kind !== 'typed') {
    return null;
  }
  const answer = rightAnswer(work.problem);
  if (work.grade?.isCorrect) {
    return <SentenceView sentence={answer} color="muted" />;
  }
  return (
    <View style={styles.answers}>
      <SentenceView
        sentence={givenAnswer(work)}
        variant="caption"
        weight="medium"
        color="wrong"
      />
      <SentenceView
        sentence={t('results.answer', {answer})}
        variant="caption"
      />
    </View>
  );
}

function ResultRow({work, onPress}: {work: Work; onPress(): void}) {
  const {math, title, origin} = work.problem;
  const topic = origin && skillById(origin.skillId).title;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <ResultMark
        isRight={work.grade?.isCorrect === true}
        size={24}
        isInControl
      />
      <View style={styles.words}>
        <View style={styles.summary}>
          <SentenceView sentence={math ? `\`${math}\`` : title} variant="row" />
          <TypedAnswers work={work} />
        </View>
        {topic !== undefined && topic !== title && (
          <Label variant="caption" color="muted">
            {topic}
          </Label>
        )}
      </View>
      <Icon name="chevronRight" color="muted" size={20} />
    </Tappable>
  );
}

export function ResultList({results, onReview}: ResultListProps) {
  return results.map((work, index) => (
    <Fragment key={index}>
      <Divider />
      <ResultRow work={work} onPress={() => onReview(index)} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 9,
  },
  words: {flex: 1},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    width: '100%',
  },
});
