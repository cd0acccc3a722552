'use dom';

// The page of a phone's web view. It takes no props of Expo's kind: see canvas-host.tsx.
import type { DOMProps } from 'expo/dom';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { PROPS_EVENT, type Change, type Drawn, type PageMessage } from '../bridge';
import MapCanvas from './map-canvas';

interface Host {
  ReactNativeWebView: { postMessage(text: string): void };
  $$EXPO_DOM_HOST_OS?: string;
  $$EXPO_INITIAL_PROPS?: object;
}

const host = window as unknown as Host;
// Expo starts no page without these two values. Only Android can inject them too late, so missing ones mean
// Android.
host.$$EXPO_DOM_HOST_OS ??= 'android';
host.$$EXPO_INITIAL_PROPS ??= { names: [], props: {} };

// oxlint-disable-next-line unicorn/require-post-message-target-origin -- This is not a window's postMessage.
const tell = (message: PageMessage): void => host.ReactNativeWebView.postMessage(JSON.stringify(message));

export default function MapPage(_props: { dom?: DOMProps; ref?: Ref<unknown> }): ReactNode {
  const [drawn, setDrawn] = useState<Drawn>();
  useEffect(() => {
    function take(event: Event): void {
      const changes = Object.fromEntries((event as CustomEvent<Change[]>).detail as [string, unknown][]);
      setDrawn((before) => ({ ...before, ...changes }) as Drawn);
    }
    addEventListener(PROPS_EVENT, take);
    tell({ type: 'listening' });
    return () => removeEventListener(PROPS_EVENT, take);
  }, []);
  return drawn && <MapCanvas {...drawn} onEvent={(data) => tell({ type: 'map', data })} />;
}
