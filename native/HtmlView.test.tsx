import {runInNewContext} from 'node:vm';
import {act, render} from '@testing-library/react-native';
import {HtmlView} from './HtmlView';

const mockPages = [];

jest.mock('react-native-webview', () => ({
  WebView: class extends require('react').Component {
    scripts = [];
    componentDidMount() {
      mockPages.push(this);
    }
    injectJavaScript(script) {
      this.scripts.push(script);
    }
    render() {
      return null;
    }
  },
}));

/** Runs what was injected, and returns what the page's window heard. */
function heardBy(page) {
  const heard = [];
  const window = {dispatchEvent: event => heard.push(event.data)};
  page.scripts.forEach(script =>
    runInNewContext(script, {window, MessageEvent}),
  );
  return heard;
}

const viewWith = message => (
  <HtmlView html="<p></p>" message={message} onMessage={jest.fn()} />
);

beforeEach(() => {
  mockPages.length = 0;
});

test('sends the message after loading and at each change, as text', () => {
  const awkward = '"\');\\ </script>\n';
  const {rerender} = render(viewWith('first'));
  const [page] = mockPages;
  expect(heardBy(page)).toEqual([]);

  act(() => page.props.onLoadEnd());
  rerender(viewWith(awkward));
  expect(heardBy(page)).toEqual(['first', awkward]);
  expect(mockPages).toHaveLength(1);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s brings a new view with the same content',
  event => {
    render(viewWith('step 2'));
    act(() => mockPages[0].props.onLoadEnd());
    act(() => mockPages[0].props[event]());
    act(() => mockPages[1].props.onLoadEnd());
    expect(heardBy(mockPages[1])).toEqual(['step 2']);
  },
);

test('loads its own page and no other', () => {
  render(viewWith(''));
  const {onShouldStartLoadWithRequest: mayLoad} = mockPages[0].props;
  expect(mayLoad({url: 'about:blank'})).toBe(true);
  expect(mayLoad({url: 'https://example.com'})).toBe(false);
});
