import type {Accessibility} from '../../src/services/accessibility';

export const accessibility: Accessibility = {
  announce: text =>
    document.getElementById('announcements')?.replaceChildren(text),
  textScale: () =>
    Number(new URLSearchParams(location.search).get('textScale') ?? 1),
  onTextScaleChange: () => () => {},
};
