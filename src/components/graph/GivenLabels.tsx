import {memo} from 'react';
import type {Plot} from '../../drawing/figure';
import type {Frame} from '../../drawing/layout/frame';
import {PlotLabels} from '../figure/parts/PlotLabels';
import {Overlay} from './Overlay';
import {GIVEN_PEN} from './pens';

interface GivenLabelsProps {
  frame: Frame;
  plots: Plot[];
}

/** The grid's numbers and the given plots' labels. They stay off the paper, because the right answer places them anew. */
export const GivenLabels = memo(function GivenLabels(props: GivenLabelsProps) {
  return (
    <Overlay>
      <PlotLabels {...props} colors={props.plots.map(() => GIVEN_PEN.color)} />
    </Overlay>
  );
});
