import { useEffect, useRef, type ReactNode } from 'react';
import type { WebView, WebViewMessageEvent } from 'react-native-webview';
import { PropsSender, type PageMessage } from './bridge';
import type { CanvasProps } from './canvas/map-canvas';
import MapPage from './canvas/map-page';

/**
 * The map in react-native-webview. Its props go by message. Expo would hand the first ones over as an injected
 * object, which Android gets too late, and which both platforms paste into a template literal unescaped.
 */
export function MapCanvas({ onEvent, ...drawn }: CanvasProps): ReactNode {
  const page = useRef<WebView>(null);
  const sender = useRef<PropsSender>(undefined);
  function update(): void {
    const script = sender.current?.scriptFor(drawn);
    if (script) page.current?.injectJavaScript(script);
  }
  useEffect(update);

  function onMessage({ nativeEvent }: WebViewMessageEvent): void {
    const message = JSON.parse(nativeEvent.data) as PageMessage;
    if (message.type === 'map') onEvent(message.data);
    if (message.type !== 'listening') return;
    sender.current = new PropsSender();
    update();
  }

  return (
    <MapPage
      ref={page}
      dom={{
        useExpoDOMWebView: false,
        scrollEnabled: false,
        nestedScrollEnabled: true,
        contentInsetAdjustmentBehavior: 'never',
        style: { flex: 1 },
        onMessage,
      }}
    />
  );
}
