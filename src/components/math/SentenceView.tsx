import {memo} from 'react';
import {
  StyleSheet,
  View,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../../config/palette';
import {TYPESET} from '../../config/typeset';
import {useHasLargeText} from '../../hooks/useTextScale';
import {useTypeStyle, type TypeOptions} from '../../hooks/useTypeStyle';
import type {Sentence} from '../../i18n';
import {clustersOf, joinShortWords, type Cluster} from '../../typeset/clusters';
import {UNITS_PER_EM, type Outline} from '../../typeset/outline';
import {hasMath, speakSentence} from '../../typeset/sentence';
import {Label} from '../common/Label';
import {OutlineView} from './OutlineView';
import {SpokenText} from './SpokenText';

interface SentenceViewProps extends TypeOptions {
  sentence: Sentence;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  role?: Role;
  /** Inside a control or a picture that speaks for it. */
  isSilent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fredoka's metrics, in ems: the width of a space, and the middle of a line above its baseline. */
const WORD_SPACE = 0.25;
const LINE_MIDDLE = 0.369;
const JUSTIFY = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
} as const;

/** Pads math to a line of text, so that centering it there puts both on one baseline. */
function balanced(outline: Outline, lineEms: number): Outline {
  const middle = (LINE_MIDDLE * UNITS_PER_EM) / TYPESET.inlineScale;
  const reach = Math.max(
    outline.ascent - middle,
    outline.descent + middle,
    Math.floor((lineEms * UNITS_PER_EM) / 2),
  );
  return {...outline, ascent: reach + middle, descent: reach - middle};
}

/** Wraps word by word in a row, because views nested in text sit differently on each platform. */
export const SentenceView = memo(function SentenceView({
  sentence,
  color,
  align = 'left',
  role,
  isSilent,
  style,
  ...type
}: SentenceViewProps) {
  const {fontSize = 0, lineHeight = 0} = useTypeStyle(type);
  const hasLargeText = useHasLargeText();
  if (!hasMath(sentence)) {
    return (
      <Label
        {...type}
        color={color}
        role={role}
        style={[styles.sentence, {textAlign: align}, style]}>
        {sentence}
      </Label>
    );
  }
  const words = clustersOf(sentence);
  // Lines of large text are so short that joined words would leave them ragged.
  const clusters = hasLargeText ? words : joinShortWords(words);
  const mathSize = fontSize * TYPESET.inlineScale;
  const flow = {
    justifyContent: JUSTIFY[align],
    columnGap: fontSize * WORD_SPACE,
  };

  function renderPart(part: Cluster[number], index: number) {
    return typeof part === 'string' ? (
      <Label key={index} aria-hidden {...type} color={color}>
        {part}
      </Label>
    ) : (
      <OutlineView
        key={index}
        outline={balanced(part, lineHeight / mathSize)}
        size={mathSize}
        color={color}
      />
    );
  }

  // Most clusters are one part, which needs no view around it.
  function renderCluster(cluster: Cluster, place: number) {
    const [first] = cluster;
    return first && cluster.length === 1 ? (
      renderPart(first, place)
    ) : (
      <View key={place} style={styles.cluster}>
        {cluster.map(renderPart)}
      </View>
    );
  }

  return (
    <View style={[styles.sentence, styles.words, flow, style]}>
      {clusters.map(renderCluster)}
      {!isSilent && (
        <SpokenText role={role}>{speakSentence(sentence)}</SpokenText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sentence: {flexShrink: 1, minWidth: 0, maxWidth: '100%'},
  words: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  cluster: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
});
