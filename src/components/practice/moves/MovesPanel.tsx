import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {OpenProblem} from '../../../climb/types';
import type {Offer} from '../../../climb/work/types';
import {t} from '../../../i18n';
import {Icon} from '../../common/Icon';
import {Label} from '../../common/Label';
import {Tappable} from '../../common/Tappable';
import {Overflow} from '../../common/Overflow';
import {useControls} from '../controls/useControls';
import type {PracticeView} from '../controls/view';
import {Ask} from './Ask';
import {ChipRow} from './ChipRow';
import {RefusedMove} from './RefusedMove';

interface MovesPanelProps {
  open: OpenProblem;
  offers: Offer[];
  view: PracticeView;
  hasOwnLines: boolean;
}

const CAPTION = {variant: 'caption', weight: 'medium', maxScale: 1.5} as const;

const Invitation = memo(function Invitation({
  hasOwnLines,
}: Pick<MovesPanelProps, 'hasOwnLines'>) {
  const {writeOwnLine} = useControls();
  return (
    <View style={styles.invitation}>
      <Label {...CAPTION} color="muted" style={styles.shrinking}>
        {t('practice.moves.choose')}
      </Label>
      {hasOwnLines && (
        <Tappable onPress={writeOwnLine} style={styles.ownLine}>
          <Icon name="keyboard" color="accent" size={17} />
          <Label {...CAPTION} color="accent" style={styles.shrinking}>
            {t('practice.moves.ownLine')}
          </Label>
        </Tappable>
      )}
    </View>
  );
});

export function MovesPanel({
  open: {id, work},
  offers,
  view,
  hasOwnLines,
}: MovesPanelProps) {
  const {feedback, steps} = work;
  const question = view.asking?.question;
  return (
    <Overflow ground="card">
      {feedback?.kind === 'refused-move' && view.field !== 'reply' && (
        <RefusedMove label={feedback.label} reason={feedback.text} />
      )}
      {question?.kind === 'option' ? (
        <View style={styles.question}>
          <Ask sentence={question.ask} />
        </View>
      ) : (
        <Invitation hasOwnLines={hasOwnLines} />
      )}
      <ChipRow
        scene={`${id} ${steps.length}`}
        offers={offers}
        asking={view.asking}
        hasFigure={work.problem.figure !== undefined}
      />
    </Overflow>
  );
}

const styles = StyleSheet.create({
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 34,
  },
  ownLine: {flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 5},
  shrinking: {flexShrink: 1},
  question: {paddingVertical: 6, paddingRight: 4},
});
