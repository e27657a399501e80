import { WebView as NativeWebView } from 'react-native-webview';

/** @param {import('./types').WebViewProps} props */
export function WebView({
  source,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}) {
  const isRemote = 'url' in source;
  return (
    <NativeWebView
      source={isRemote ? { uri: source.url } : source}
      javaScriptEnabled={isRemote}
      // Android would apply the system text size, which the PDF does not.
      textZoom={isRemote ? undefined : 100}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      onLoad={({ nativeEvent }) => onLoad?.(nativeEvent.url)}
      onError={({ nativeEvent }) =>
        onError?.(
          new Error(
            `page failed to load with code ${nativeEvent.code}: ${nativeEvent.description}`,
          ),
        )
      }
    />
  );
}
