/** On the web the router gives insets of zero, but an app on a home screen lies under the status bar and home bar. */
export { SafeAreaProvider as SafeArea } from 'react-native-safe-area-context';
