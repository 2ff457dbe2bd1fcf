export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A word, a line of math, a picture or a control, and where it lies. */
export interface Piece {
  kind: 'word' | 'picture' | 'control';
  name: string;
  /** Its ancestors' numbers, outermost first, and then its own. */
  path: number[];
  box: Box;
  /** More than one for a word that is broken across lines. */
  lines: number;
  /** A control without one takes taps in an area that nobody sees. */
  hasFace: boolean;
  /** The views that hold it, innermost first. */
  holders: Holder[];
}

export interface Holder {
  id: number;
  box: Box;
  /** A surface is a card, a note or a button's face. A toast floats. */
  kind: 'scrolls' | 'floats' | 'clips' | 'surface';
}

/** Runs in the page, and lists all that shows on the screen or dialog in front. */
export function survey(): Piece[] {
  const CONTROLS =
    'button, input:not([tabindex="-1"]), [role=radio], [role=switch], [role=tab]';
  const PICTURES = '[role=math], [role=img]';
  const root =
    document.querySelector('[role=dialog]') ?? document.getElementById('app');
  const elements = [...root.querySelectorAll('*')].filter(element =>
    element.checkVisibility({opacityProperty: true, visibilityProperty: true}),
  );
  const ids = new Map(elements.map((element, id) => [element, id]));
  const isClear = (color: string) => /^rgba.*, 0\)$/.test(color);

  function lineage(element: Element): Element[] {
    return element === root ? [] : [...lineage(element.parentElement), element];
  }

  function kindOfHolder(element: Element) {
    const {overflowY, backgroundColor, borderTopLeftRadius} =
      getComputedStyle(element);
    if (element.matches('[data-testid=toast]')) {
      return 'floats';
    }
    if (overflowY === 'auto' && element.scrollHeight > element.clientHeight) {
      return 'scrolls';
    }
    if (overflowY !== 'visible') {
      return 'clips';
    }
    const isSurface =
      !isClear(backgroundColor) && borderTopLeftRadius !== '0px';
    return isSurface ? 'surface' : undefined;
  }

  const edgesOf = ({left, top, right, bottom}: DOMRect) => ({
    left,
    top,
    right,
    bottom,
  });
  const holders = elements.map((element, id) => {
    const kind = kindOfHolder(element);
    return kind && {id, kind, box: edgesOf(element.getBoundingClientRect())};
  });

  const isFilled = (control: Element) =>
    [control, ...control.children].some(
      part =>
        kindOfHolder(part) === 'surface' &&
        part.clientHeight > 0.85 * control.clientHeight,
    );

  function piece(kind, name, element: Element, extent: Element | Range): Piece {
    const path = lineage(element).map(each => ids.get(each));
    const tops = [...extent.getClientRects()].map(line => line.top);
    return {
      kind,
      name,
      path,
      box: edgesOf(extent.getBoundingClientRect()),
      lines: new Set(tops).size,
      hasFace: kind !== 'control' || isFilled(element),
      holders: path.flatMap(id => holders[id] ?? []).reverse(),
    };
  }

  function wordsOf(element: Element): Piece[] {
    const texts = [...element.childNodes].filter(node => node instanceof Text);
    return texts.flatMap(text =>
      [...text.data.matchAll(/[^\s/-]+/g)].map(({0: word, index}) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return piece('word', word, element, range);
      }),
    );
  }

  const matching = (kind, selector: string) =>
    elements
      .filter(element => element.matches(selector))
      .map(element =>
        piece(kind, element.ariaLabel ?? element.textContent, element, element),
      );

  return [
    ...matching('control', CONTROLS),
    ...matching('picture', PICTURES),
    ...elements
      .filter(element => !isClear(getComputedStyle(element).color))
      .flatMap(wordsOf),
  ];
}
