import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../hooks/usePalette';
import {useServices} from '../../hooks/useServices';
import {useTextScale} from '../../hooks/useTextScale';
import {
  PAGE_HTML,
  type PageContent,
  type PageLayout,
} from '../../typeset/page/document';
import {SpokenText} from '../math/SpokenText';
import {pageStyle} from './pageStyle';
import type {Block} from './types';

interface TypesetPageProps {
  blocks: Block[];
  layout: PageLayout;
  /** Gets a `PageLayout` as JSON. */
  onReport(report: string): void;
}

/**
 * The HTML view only typesets, since phones' screen readers miss KaTeX. It
 * reports where each block lies, and words, buttons and figures are laid there.
 */
export function TypesetPage({blocks, layout, onReport}: TypesetPageProps) {
  const {HtmlView} = useServices();
  const css = pageStyle(usePalette(), useTextScale());
  const [heights, setHeights] = useState<Record<string, number>>({});
  const content: PageContent = {
    css,
    blocks: blocks.map(block => ({
      id: block.id,
      html:
        'html' in block
          ? block.html
          : `<div style="height:${heights[block.id] ?? 0}px"></div>`,
    })),
  };

  function handleMeasure(id: string, height: number) {
    setHeights(known => ({...known, [id]: height}));
  }

  return (
    <View style={{height: layout.height}}>
      <View aria-hidden style={styles.page}>
        <HtmlView
          html={PAGE_HTML}
          message={JSON.stringify(content)}
          onMessage={onReport}
        />
      </View>
      {blocks.map(block => {
        const place = layout.places[block.id];
        return 'view' in block ? (
          <View
            key={block.id}
            onLayout={event =>
              handleMeasure(block.id, event.nativeEvent.layout.height)
            }
            style={[styles.block, place ? {top: place.top} : styles.unplaced]}>
            {block.view}
          </View>
        ) : (
          place && (
            <View key={block.id} style={[styles.block, place]}>
              <SpokenText>{block.spoken}</SpokenText>
              {block.control}
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, pointerEvents: 'none'},
  block: {position: 'absolute', left: 0, right: 0},
  unplaced: {top: 0, opacity: 0},
});
