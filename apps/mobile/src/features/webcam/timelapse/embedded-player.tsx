import { WebView } from 'react-native-webview';

const WINDY_PAGE = /^https:\/\/([\w-]+\.)*windy\.com\//;

/** Windy's own player, since it gives out no frames. */
export function EmbeddedPlayer({ url, label }: { url: string; label: string }) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: url }}
      incognito
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      // An address outside this list would be handed to the browser, which would take the app from the front.
      originWhitelist={['*']}
      // Its terms forbid blocking its advertisements, which load in frames of their own.
      onShouldStartLoadWithRequest={(request) => request.isTopFrame === false || WINDY_PAGE.test(request.url)}
    />
  );
}
