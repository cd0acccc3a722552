import { fireEvent, render, screen } from '@testing-library/react-native';

const mockScripts: string[] = [];
// Under Babel, the page is Expo's real wrapper around this.
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }) => {
    require('react').useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => mockScripts.push(script),
    }));
    return require('react').createElement('WebView', props);
  },
}));
const { MapCanvas } = jest.requireActual('./canvas-host');

const say = (message: object) =>
  fireEvent(screen.root, 'message', { nativeEvent: { data: JSON.stringify(message) } });
const sent = () => mockScripts.splice(0).filter((script) => script.includes('map-props'));

test('the web view gets its plots by message, once, and again after it has been reloaded', async () => {
  const onEvent = jest.fn();
  const map = (here) => <MapCanvas plotsJson='[{"id":"plot-1"}]' here={here} onEvent={onEvent} />;
  await render(map([1, 2]));
  expect(screen.root.props.injectedJavaScriptObject.initialProps).toEqual({ names: [], props: {} });
  expect(sent()).toEqual([]);

  await say({ type: 'listening' });
  expect(sent()).toEqual([expect.stringContaining('plot-1')]);
  await screen.rerender(map([1, 3]));
  expect(sent()).toEqual([expect.stringContaining('[["here",[1,3]]]')]);
  await say({ type: 'listening' });
  expect(sent()).toEqual([expect.stringContaining('plot-1')]);

  await say({ type: 'map', data: { type: 'tap', position: [1, 2] } });
  expect(onEvent.mock.calls).toEqual([[{ type: 'tap', position: [1, 2] }]]);
});
