import {DURATION} from '../../config/motion';
import type {Palette} from '../../config/palette';
import {MIN_TARGET, RADIUS} from '../../config/spacing';
import {
  FACES,
  LARGE_TEXT_SCALE,
  TYPE_SCALE,
  scaledSize,
} from '../../config/typography';

/** The look of the lesson's typeset blocks, from the same tokens as the rest of the app. */
export function pageStyle(palette: Palette, textScale: number): string {
  // The Why? button stands beside a step's label, or under it when text is large.
  const roomForWhy =
    textScale < LARGE_TEXT_SCALE
      ? 'padding-right: 5.2em'
      : `padding-bottom: ${MIN_TARGET}px`;
  return `
body {
  background: ${palette.card};
  color: ${palette.ink};
  font: ${scaledSize(TYPE_SCALE.body.size, textScale)}px/1.34 ${FACES.regular}, sans-serif;
  overflow-wrap: break-word;
}
section { animation: appear ${DURATION.move}ms ease-out; }
@keyframes appear { from { opacity: 0; transform: translateY(12px); } }
@media (prefers-reduced-motion) {
  section { animation-duration: ${DURATION.reducedFade}ms; }
  @keyframes appear { from { opacity: 0; } }
}
p { margin: 4px 0 8px; }
.line { padding: 4px 0 8px; }
.formula { margin-bottom: 8px; padding: 8px 8px 4px; border-radius: ${RADIUS.chip}px; background: ${palette.tint}; }
.step, .next { display: flex; align-items: center; gap: 10px; min-height: ${MIN_TARGET}px; }
.step { font-family: ${FACES.medium}, sans-serif; ${roomForWhy}; }
.next { margin-top: 4px; padding-top: 4px; border-top: 1px solid ${palette.divider}; color: ${palette.muted}; }
.number {
  flex: none;
  width: 1.75em;
  border: 1px solid ${palette.primary};
  border-radius: 50%;
  background: ${palette.primary};
  color: ${palette.white};
  font: 0.86em/1.75 ${FACES.medium};
  text-align: center;
}
.next .number { border: 1px dashed ${palette.outline}; background: none; color: inherit; }
.note { margin: 4px 0 8px; padding: 12px 14px; border-radius: ${RADIUS.chip}px; background: ${palette.amberTint}; }
.note h3 {
  margin: 0 0 3px;
  color: ${palette.amberInk};
  font: 0.75em ${FACES.medium};
  letter-spacing: 1.1px;
  text-transform: uppercase;
}`;
}
