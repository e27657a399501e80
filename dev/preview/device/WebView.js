import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const VIEWPORT_WIDTH = /<meta name="viewport" content="width=(\d+)/;

// A phone lays a page out at its viewport width and scales it to fit. A frame does neither.
function getFrameStyle(html, width) {
  const pageWidth = Number(html?.match(VIEWPORT_WIDTH)?.[1]);
  const scale = pageWidth && width ? width / pageWidth : 1;
  return {
    position: 'absolute',
    width: `${100 / scale}%`,
    height: `${100 / scale}%`,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: 'top left',
  };
}

// The preview proxies the server, and only a frame on its own origin reveals its location.
function getPath({ pathname, search }) {
  return pathname + search;
}

export function WebView({ source, accessibilityLabel, onLoad, style }) {
  const [width, setWidth] = useState(0);
  const frameProps = source.url
    ? { src: getPath(new URL(source.url)) }
    : { srcDoc: source.html, sandbox: 'allow-same-origin' };

  function reportLoad({ target: { contentDocument } }) {
    if (!source.url) {
      onLoad?.('about:blank');
    } else if (contentDocument) {
      onLoad?.(new URL(getPath(contentDocument.location), source.url).href);
    }
  }

  return (
    <View
      style={[styles.container, style]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <iframe
        {...frameProps}
        title={accessibilityLabel}
        style={getFrameStyle(source.html, width)}
        onLoad={reportLoad}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
