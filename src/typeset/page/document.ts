import {TYPESET} from '../../config/typeset';
import bundled from './styles.generated.json';

/** What the app sends. A block that is already on the page is left in place. */
export interface PageContent {
  css: string;
  blocks: {id: string; html: string}[];
}

export interface Place {
  top: number;
  height: number;
}

/** What the page answers, whenever its layout has changed. */
export interface PageLayout {
  height: number;
  places: Record<string, Place>;
}

const POLICY =
  "default-src 'none'; font-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";

const STYLE = `
html { overflow: hidden; -webkit-text-size-adjust: 100%; }
body { margin: 0; }
main, section { display: flow-root; }
.katex { font-size: ${TYPESET.inlineScale}em; line-height: 1; }
.whole { white-space: nowrap; }
.line { display: flex; flex-direction: column; gap: 0.15em; text-align: center; }
.line .katex { font-size: 1em; line-height: 1.3; }
.sides { display: flex; align-items: baseline; text-align: right; white-space: nowrap; }
`;

const SCRIPT = `
const main = document.querySelector('main');
const theme = document.querySelector('#theme');

function shrinkToFit(line) {
  line.style.fontSize = '';
  if (line.scrollWidth > line.clientWidth) {
    line.style.fontSize = line.clientWidth / line.scrollWidth + 'em';
  }
}

function report() {
  if (main.offsetHeight === 0) return;
  main.querySelectorAll('.line').forEach(shrinkToFit);
  const places = {};
  for (const block of main.children) {
    places[block.id] = {top: block.offsetTop, height: block.offsetHeight};
  }
  window.ReactNativeWebView.postMessage(JSON.stringify({height: main.offsetHeight, places}));
}

function show({css, blocks}) {
  if (theme.textContent !== css) theme.textContent = css;
  for (const block of [...main.children]) {
    if (!blocks.some(({id}) => id === block.id)) block.remove();
  }
  blocks.forEach(({id, html}, index) => {
    const block = document.getElementById(id) ||
      main.insertBefore(document.createElement('section'), main.children[index]);
    if (block.html !== html) Object.assign(block, {id, html, innerHTML: html});
  });
  report();
  document.fonts.ready.then(report);
}

addEventListener('message', event => show(JSON.parse(event.data)));
addEventListener('resize', report);
`;

/** An empty page that typesets whatever it is sent. It loads once, and from nowhere. */
export const PAGE_HTML = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${bundled.css}${STYLE}</style>
<style id="theme"></style>
</head>
<body><main></main><script>${SCRIPT}</script></body>
</html>`;
