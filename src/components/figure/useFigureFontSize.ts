import {FIGURE} from '../../config/drawing';
import {useTextScale} from '../../hooks/useTextScale';

export function useFigureFontSize(): number {
  return FIGURE.fontSize * Math.min(useTextScale(), FIGURE.maxTextScale);
}
