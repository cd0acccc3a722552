// Chromium as a phone's web view: the exported page from file://, with the scripts that the native code injects.
import { globSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { runInNewContext } from 'node:vm';
import type { Page } from '@playwright/test';
import { PropsSender } from '../../apps/app/src/features/map/bridge.ts';

const NATIVE = 'node_modules/react-native-webview';

/** The script that hands over `injectedJavaScriptObject`, put together from the strings in the native source. */
function injectedObjectScript(platform: string, json: string) {
  if (platform === 'ios') {
    const source = readFileSync(`${NATIVE}/apple/RNCWebViewImpl.m`, 'utf8');
    const format =
      /@("window\.%@ = window\.%@ \|\| \{\};"\s+"window\.%@\.injectedObjectJson[^]*?"), Mess/.exec(
        source,
      )![1]!;
    const values = ['ReactNativeWebView', 'ReactNativeWebView', 'ReactNativeWebView', json];
    return format.replace(/^"|"\s+"|"$/g, '').replace(/%@/g, () => values.shift()!);
  }
  const source = readFileSync(
    `${NATIVE}/android/src/main/java/com/reactnativecommunity/webview/RNCWebView.java`,
    'utf8',
  );
  // This Java expression reads the same in JavaScript.
  const expression = /void injectJavascriptObject\(\)[^]*?String js = ([^]*?);\s+evaluate/.exec(source)![1]!;
  return runInNewContext(expression, {
    JAVASCRIPT_INTERFACE: 'ReactNativeWebView',
    injectedJavaScriptObject: json,
  });
}

export async function openMapPage(page: Page, platform: 'android' | 'ios', first: any) {
  const [file] = globSync('apps/app/.expo/phones/www.bundle/*.html');
  if (!file) throw new Error('Run `npm run export:phones` first.');
  let [props, sender] = [first, new PropsSender()];
  const events: any[] = [];
  const update = () => page.evaluate(sender.scriptFor(props) ?? '');

  await page.exposeFunction('toNative', async (text: string) => {
    const message = JSON.parse(text);
    if (message.type === 'map') events.push(message.data);
    if (message.type !== 'listening') return;
    sender = new PropsSender();
    await update();
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => void toNative(text) }');
  const initial = { EXPO_DOM_HOST_OS: platform, initialProps: { names: [], props: {} } };
  const injected = injectedObjectScript(platform, JSON.stringify(initial));
  // iOS runs it before the page's own scripts, and Android once the page has loaded.
  if (platform === 'ios') await page.addInitScript(injected);
  await page.goto(pathToFileURL(file).href);
  if (platform === 'android') await page.evaluate(injected);

  return {
    last: (type: string) => events.findLast((event) => event.type === type),
    async set(changes: object) {
      props = { ...props, ...changes };
      await update();
    },
  };
}
