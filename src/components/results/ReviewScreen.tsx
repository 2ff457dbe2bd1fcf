import {StyleSheet, View} from 'react-native';
import {explainMiss} from '../../climb/work/diagnosis';
import type {Work} from '../../climb/work/types';
import type {Skill} from '../../course/route';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {Dock} from '../common/Dock';
import {Label} from '../common/Label';
import {ResultMark} from '../common/ResultMark';
import {TopBar} from '../common/TopBar';
import {FigureView} from '../figure/FigureView';
import {AnswerPicture} from '../graph/AnswerPicture';
import {SectionTitle} from '../lesson/SectionTitle';
import {MathView} from '../math/MathView';
import {SentenceView} from '../math/SentenceView';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {Aside} from './Aside';
import {givenAnswer, rightAnswer} from './answers';
import {WorkedSolution} from './WorkedSolution';

interface ReviewScreenProps {
  work: Work;
  skill: Skill;
  number: number;
  total: number;
  onNextMiss?(): void;
  onPractice(): void;
  onBack(): void;
}

const PROBLEM_SIZE = 26;
const SCENE_HEIGHT = 48;

/** One problem of a finished set: what was asked, what was answered, and how it works out. */
export function ReviewScreen({
  work,
  skill,
  number,
  total,
  onNextMiss,
  onPractice,
  onBack,
}: ReviewScreenProps) {
  const {problem, grade} = work;
  const {title, text, math, figure, expected} = problem;
  const isRight = grade?.isCorrect === true;
  const diagnosis =
    grade?.response && !isRight
      ? explainMiss(problem, grade.response, grade.mistake)
      : undefined;
  const drawing =
    grade?.response?.kind === 'drawn' ? grade.response.drawing : undefined;
  return (
    <ScreenFrame
      legIndex={skill.legIndex}
      sceneHeight={SCENE_HEIGHT}
      topBar={
        <TopBar
          title={t('results.review.title', {number, total})}
          onBack={onBack}
        />
      }
      dock={
        <Dock>
          <ButtonRow
            minor={
              onNextMiss && (
                <Button
                  kind="secondary"
                  label={t('results.review.nextMiss')}
                  onPress={onNextMiss}
                />
              )
            }>
            <Button
              kind="work"
              label={t('results.review.practice')}
              onPress={onPractice}
            />
          </ButtonRow>
        </Dock>
      }>
      <Card style={styles.card}>
        <View>
          <SectionTitle overline={skill.title} title={title} />
        </View>
        {text !== undefined && <SentenceView sentence={text} />}
        {math !== undefined && <MathView math={math} size={PROBLEM_SIZE} fit />}
        {figure && <FigureView figure={figure} />}
        <View style={styles.answer}>
          <ResultMark isRight={isRight} size={24} />
          <SentenceView
            sentence={givenAnswer(work)}
            variant="row"
            color={isRight ? 'right' : 'wrong'}
          />
        </View>
        {diagnosis !== undefined && (
          <Aside heading={t('results.review.lookAgain')} sentence={diagnosis} />
        )}
      </Card>
      <Card style={styles.card}>
        <Label variant="overline" color="accent" role="heading">
          {t('results.review.solution')}
        </Label>
        <WorkedSolution problem={problem} showsProblem />
        {expected.kind === 'drawn' && (
          <AnswerPicture drawingKey={expected} drawing={drawing} />
        )}
        <View style={styles.answer}>
          <ResultMark isRight size={24} isDecorative />
          <SentenceView
            sentence={t('results.answer', {answer: rightAnswer(problem)})}
            variant="row"
            color="right"
          />
        </View>
      </Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  answer: {flexDirection: 'row', alignItems: 'center', gap: 10},
});
