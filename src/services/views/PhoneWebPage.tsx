import { useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from './views';

// The library hands any address outside this list to the system, without asking us.
const EVERY_ORIGIN = ['*'];

/** Shows one page, and follows none of its links. */
export function PhoneWebPage({ url, onLoad, onError }: WebPageProps) {
  const failedUrl = useRef<string | null>(null);

  function reportError() {
    failedUrl.current = url;
    onError();
  }

  // The server's error page finishes loading like any other.
  function reportLoad() {
    if (failedUrl.current !== url) onLoad();
  }

  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      setSupportMultipleWindows={false}
      incognito
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      onLoad={reportLoad}
      onError={reportError}
      onHttpError={reportError}
    />
  );
}
