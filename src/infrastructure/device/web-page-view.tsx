import type { ReactNode } from "react";
import { WebView } from "react-native-webview";
import type { PageViewProps } from "../../domain/ports/page-view";

/** The library matches its list by prefix and hands the rest to the browser, so `allows` decides. */
const EVERY_ORIGIN = ["*"];
/** A page that wants a password has been reached. */
const SIGN_IN_STATUSES = [401, 403];

export function WebPageView({ url, title, allows, onLoaded, onFailed }: PageViewProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => allows(request.url)}
      // Android does not ask before it follows a form's POST.
      onLoad={({ nativeEvent }) => (allows(nativeEvent.url) ? onLoaded() : onFailed())}
      onError={onFailed}
      onHttpError={({ nativeEvent }) => {
        if (!SIGN_IN_STATUSES.includes(nativeEvent.statusCode)) onFailed();
      }}
      onRenderProcessGone={onFailed}
      onContentProcessDidTerminate={onFailed}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // Every gateway has the same address, so nothing is kept from one for the next.
      incognito
    />
  );
}
