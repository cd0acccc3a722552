// Stand-ins for the modules that have native code. Each follows its module's Kotlin, Java, Swift or Objective-C
// source, errors included. SQLite is real, through Node's own binding.
import { Platform as mockPlatform } from 'react-native';
import {
  coded as mockError,
  handset as mockHandset,
  networkListeners as mockListeners,
  resetHandset,
} from './handset';

beforeEach(resetHandset);

jest.mock('~/platform/sqlite', () => ({ openSqlite: async () => require('./phone').sqlite() }));
jest.mock('~/platform/startup', () => ({ useStartup: () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => (
    mockListeners.add(listener),
    { remove: () => mockListeners.delete(listener) }
  ),
  // It never rejects: what it cannot find out counts as no connection.
  getNetworkStateAsync: async () => ({ type: 'NONE', isConnected: false, isInternetReachable: false }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: mockHandset.region }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('~/features/map/canvas-host', () => ({ MapCanvas: 'MapCanvas' }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: mockHandset.camera === 'allowed' }) },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {
    open({ value, onValueChange, onDismiss }) {
      if (!(value instanceof Date)) throw new Error('A date or time must be specified as `value` prop.');
      // The day comes back with the time of day that the dialog was opened on.
      const picked = mockHandset.day && new Date(mockHandset.day);
      picked?.setHours(value.getHours(), value.getMinutes(), 0, 0);
      void Promise.resolve().then(() =>
        picked ? onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked) : onDismiss?.(),
      );
    },
  },
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

jest.mock('expo-document-picker', () => {
  let isPicking = false;
  return {
    async getDocumentAsync() {
      if (isPicking) throw mockError('ERR_PICKING_IN_PROGRESS');
      isPicking = true;
      await new Promise((resolve) => setTimeout(resolve, 10));
      isPicking = false;
      if (!mockHandset.document) return { canceled: true, assets: null };
      const { name, bytes } = mockHandset.document;
      const uri = `file:///cache/DocumentPicker/${crypto.randomUUID()}`;
      mockHandset.files.add(uri);
      // Android passes on the size that the file's provider states, and a cloud drive states none.
      return {
        canceled: false,
        assets: [{ name, uri, size: mockPlatform.OS === 'ios' ? bytes.length : null }],
      };
    },
  };
});

jest.mock('expo-location', () => {
  async function permission() {
    const { location } = mockHandset;
    const granted = location !== 'refused';
    // An approximate location is granted too. Only the platform's own detail tells it apart.
    return mockPlatform.OS === 'ios'
      ? { granted, ios: { accuracy: location === 'approximate' ? 'reduced' : 'full' } }
      : {
          granted,
          android: { accuracy: { precise: 'fine', approximate: 'coarse', refused: 'none' }[location] },
        };
  }
  return {
    Accuracy: { BestForNavigation: 6 },
    requestForegroundPermissionsAsync: permission,
    getForegroundPermissionsAsync: permission,
    hasServicesEnabledAsync: async () => mockHandset.isLocationOn,
    async watchPositionAsync({ mayShowUserSettingsDialog = true }, watcher) {
      if (mockHandset.location === 'refused') throw mockError('ERR_LOCATION_UNAUTHORIZED');
      if (mockPlatform.OS === 'android' && mayShowUserSettingsDialog && !mockHandset.hasNetworkLocation)
        throw mockError('ERR_LOCATION_SETTINGS_UNSATISFIED');
      mockHandset.watchers.add(watcher);
      return { remove: () => mockHandset.watchers.delete(watcher) };
    },
  };
});

jest.mock('react-native-image-crop-picker', () => {
  const isAndroid = mockPlatform.OS === 'android';
  const temporary = `${isAndroid ? 'file:///data/user/0/app/cache' : '/private/tmp'}/react-native-image-crop-picker/`;
  const folder = isAndroid ? 'file:///storage/emulated/0/Android/data/app/files/Pictures/' : temporary;
  const open = (isCamera) => async () => {
    // Android makes the camera's file before it opens the camera.
    if (isAndroid && isCamera) mockHandset.files.add(`${folder}image-${crypto.randomUUID()}.jpg`);
    const { data, code } = mockHandset.picker;
    if (code) throw mockError(code);
    const path = `${folder}${crypto.randomUUID()}.jpg`;
    mockHandset.files.add(path);
    return { data, path };
  };
  return {
    openCamera: open(true),
    openPicker: open(false),
    clean: async () => new (require('expo-file-system').Directory)(temporary).delete(),
  };
});

jest.mock('expo-file-system', () => {
  const within = (uri) => [...mockHandset.files].filter((file) => file.startsWith(uri));
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return within(this.uri).length > 0;
    }
    create({ overwrite = false } = {}) {
      if (this.exists && !overwrite) throw mockError('ERR_UNABLE_TO_CREATE');
      mockHandset.files.add(this.uri);
    }
    delete() {
      if (!this.exists) throw mockError('ERR_UNABLE_TO_DELETE');
      for (const file of within(this.uri)) mockHandset.files.delete(file);
    }
  }
  class File extends Entry {
    get size() {
      return this.exists ? mockHandset.document?.bytes.length : 0;
    }
    async bytes() {
      if (!this.exists) throw mockError('ERR_UNABLE_TO_READ');
      return mockHandset.document?.bytes;
    }
    write(bytes) {
      File.lastWritten = bytes;
    }
  }
  return { Directory: Entry, File, Paths: { cache: 'file:///cache' } };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  function checked(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    return key;
  }
  return {
    getItem(key) {
      if (mockHandset.isKeystoreBroken) throw mockError('ERR_DECRYPT');
      return items.get(checked(key)) ?? null;
    },
    setItem(key, value) {
      if (mockHandset.isKeystoreBroken) throw mockError('ERR_ENCRYPT');
      items.set(checked(key), value);
    },
    // Natively, deleting runs on another queue than reading and writing, so it can take effect later.
    deleteItemAsync: (key) => Promise.resolve().then(() => void items.delete(checked(key))),
  };
});
