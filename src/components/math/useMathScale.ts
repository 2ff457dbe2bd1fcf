import {TYPESET} from '../../config/typeset';
import {MAX_TEXT_SCALE, scaledSize} from '../../config/typography';
import {useTextScale} from '../../hooks/useTextScale';

/** One factor for math of every size, so that aligned lines stay aligned. */
export function useMathScale(maxScale = MAX_TEXT_SCALE): number {
  const textScale = Math.min(useTextScale(), maxScale);
  return scaledSize(TYPESET.growsLikeSize, textScale) / TYPESET.growsLikeSize;
}
