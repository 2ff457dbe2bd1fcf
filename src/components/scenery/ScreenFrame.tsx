import {useSizes} from '../../hooks/useSizes';
import {useHasLargeText} from '../../hooks/useTextScale';
import {SidewaysFrame} from './SidewaysFrame';
import type {FrameProps} from './types';
import {UprightFrame} from './UprightFrame';

/** Cards in front of a leg's scenery. Large text needs the whole width, however the device is held. */
export function ScreenFrame(props: FrameProps) {
  const {hasTwoColumns, sizeClass} = useSizes();
  const hasLargeText = useHasLargeText();
  const isPoster = props.isSparse && sizeClass === 'wide';
  const Frame =
    hasTwoColumns && !hasLargeText && !isPoster ? SidewaysFrame : UprightFrame;
  return <Frame {...props} />;
}
