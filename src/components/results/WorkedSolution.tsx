import {Fragment, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {workedSolution} from '../../climb/work/solution';
import type {Problem} from '../../course/problem';
import {sharedAxis} from '../../typeset/fit';
import {MathView} from '../math/MathView';
import {MoveLabel} from '../math/MoveLabel';
import {SentenceView} from '../math/SentenceView';

interface WorkedSolutionProps {
  problem: Problem;
  /** Starts with the problem's own math, aligned with the lines under it. */
  showsProblem?: boolean;
}

const LINE_SIZE = 22;
const NOTE_SIZE = 17;

export const WorkedSolution = memo(function WorkedSolution({
  problem,
  showsProblem,
}: WorkedSolutionProps) {
  const steps = workedSolution(problem);
  const start = showsProblem ? problem.math : undefined;
  const lines = [start, ...steps.map(step => step.line)];
  const axis = sharedAxis(
    lines.flatMap(math => (math ? {math, size: LINE_SIZE} : [])),
  );
  return (
    <View style={styles.steps}>
      {start !== undefined && (
        <MathView math={start} size={LINE_SIZE} axis={axis} />
      )}
      {steps.map(({label, line, note}, index) => (
        <Fragment key={index}>
          {line ? (
            <MoveLabel label={label} />
          ) : (
            <SentenceView sentence={label} align="center" />
          )}
          {note !== undefined && (
            <MathView math={note} size={NOTE_SIZE} color="muted" fit />
          )}
          {line !== undefined && (
            <MathView math={line} size={LINE_SIZE} axis={axis} />
          )}
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  steps: {alignSelf: 'stretch', gap: 8},
});
