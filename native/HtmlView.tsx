import {useEffect, useReducer, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {HtmlViewProps} from '../src/services';

/** An address outside this list would open in the browser, so all are let in and then refused. */
const EVERY_ORIGIN = ['*'];

const increment = (count: number) => count + 1;

export function HtmlView({html, message, onMessage}: HtmlViewProps) {
  const webView = useRef<WebView>(null);
  const [loads, countLoad] = useReducer(increment, 0);
  // Inline HTML reloads blank after the system ends its process, so the view is made anew.
  const [generation, remount] = useReducer(increment, 0);

  useEffect(() => {
    if (loads > 0) {
      // The library's own postMessage reaches `window` on iOS but `document` on Android.
      const event = `new MessageEvent('message', ${JSON.stringify({data: message})})`;
      webView.current?.injectJavaScript(
        `window.dispatchEvent(${event}); true;`,
      );
    }
  }, [loads, message]);

  return (
    <WebView
      key={generation}
      ref={webView}
      source={{html}}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({url}) => url === 'about:blank'}
      onLoadEnd={countLoad}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: 'transparent'},
});
