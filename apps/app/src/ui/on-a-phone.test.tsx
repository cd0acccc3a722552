import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Dialog } from './dialog';
import { Screen } from './screen';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const onPhone = (content) => <SafeAreaInsetsContext value={INSETS}>{content}</SafeAreaInsetsContext>;

test('Save rises clear of the keyboard on a phone with a notch', async () => {
  await render(onPhone(<Screen title="New producer">{null}</Screen>));
  const [height, keyboardTop] = [700, 500];
  await fireEvent(screen.root, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } });
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: keyboardTop, height: 352 },
    }),
  );
  const { paddingBottom } = StyleSheet.flatten(screen.root.props.style);
  expect(INSETS.top + height - paddingBottom).toBe(keyboardTop);
});

test('on iOS, a dialog waits until the one before it has gone', async () => {
  const dialog = (title) =>
    onPhone(
      <Dialog key={title} title={title} onClose={() => undefined}>
        <Text>Inside {title}</Text>
      </Dialog>,
    );
  await render(dialog('More actions'));
  expect(screen.getByText('Inside More actions')).toBeOnTheScreen();
  await screen.rerender(dialog('Erase'));
  expect(screen.queryByText('Inside Erase') === null).toBe(Platform.OS === 'ios');
  expect(await screen.findByText('Inside Erase')).toBeOnTheScreen();
});
