import {useEffect, useRef, useState} from 'react';
import type {HtmlViewProps} from '../../src/services';

/** Gives the page the same way to answer that a phone's WebView does. */
const BRIDGE = `<script>
window.ReactNativeWebView = {postMessage: message => parent.postMessage(message, '*')};
</script>`;

export function HtmlView({html, message, onMessage}: HtmlViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [loads, setLoads] = useState(0);

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frame.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  useEffect(() => {
    if (loads > 0) {
      // A sandboxed page has no origin to name.
      frame.current?.contentWindow?.postMessage(message, '*');
    }
  }, [loads, message]);

  return (
    <iframe
      ref={frame}
      title="Lesson page"
      sandbox="allow-scripts"
      srcDoc={html + BRIDGE}
      tabIndex={-1}
      onLoad={() => setLoads(count => count + 1)}
      style={{width: '100%', height: '100%', border: 0}}
    />
  );
}
