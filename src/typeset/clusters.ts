import {TYPESET} from '../config/typeset';
import type {Sentence} from '../i18n';
import {outlineInline, UNITS_PER_EM, type Outline} from './outline';
import {runsOf, type Run} from './sentence';

/** Text and math with no space between them, such as "$`5`." A line never breaks inside one. */
export type Cluster = (string | Outline)[];

const SPACE = ' ';

function partsOf(run: Run): Cluster {
  if (run.kind === 'text') {
    return run.text
      .replace(/[ \n]+/g, SPACE)
      .split(/( )/)
      .filter(Boolean);
  }
  const parts = outlineInline(
    run.math,
    TYPESET.longestInlineEms * UNITS_PER_EM,
  );
  return parts.flatMap(part => [SPACE, part]).slice(1);
}

/** Short neighbors share one text, since each text is a view to build. */
export function joinShortWords(clusters: Cluster[]): Cluster[] {
  const joined: Cluster[] = [];
  for (const cluster of clusters) {
    const pair = [...(joined.at(-1) ?? []), ...cluster];
    const areWords =
      pair.length === 2 && pair.every(part => typeof part === 'string');
    if (areWords && pair.join(SPACE).length <= TYPESET.mostJoinedLetters) {
      joined.splice(-1, 1, [pair.join(SPACE)]);
    } else {
      joined.push(cluster);
    }
  }
  return joined;
}

export function clustersOf(sentence: Sentence): Cluster[] {
  const clusters: Cluster[] = [[]];
  for (const part of runsOf(sentence).flatMap(partsOf)) {
    if (part === SPACE) {
      clusters.push([]);
    } else {
      clusters.at(-1)?.push(part);
    }
  }
  return clusters.filter(cluster => cluster.length > 0);
}
