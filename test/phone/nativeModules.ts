// Stand-ins for what only a phone has. Each follows its library's source, on whichever phone is the less forgiving.
import './sqlite';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  getNumberFormatSettings: () => ({ decimalSeparator: '.', groupingSeparator: ',' }),
}));
jest.mock('@react-native-documents/picker', () => jest.requireActual('./fileModules').picker);
jest.mock('react-native-file-access', () => jest.requireActual('./fileModules').fileAccess);
jest.mock('react-native-html-to-pdf', () => jest.requireActual('./fileModules').htmlToPdf);
jest.mock('react-native-share', () => jest.requireActual('./fileModules').androidShare);
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: jest.requireActual('./fileModules').iosShare,
}));
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android.js'),
);
// iOS presents a modal once, as it mounts, and drops it without a word if the picker is still closing.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const react = jest.requireActual('react');
  const { phone } = jest.requireActual('./fileModules');
  function Modal({ onShow, ...props }) {
    const [presented] = react.useState(() => !phone.pickerIsClosing);
    react.useEffect(() => void (presented && onShow?.()), []);
    return presented ? react.createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

const { setImmediate, clearImmediate } = jest.requireActual('node:timers');
globalThis.requestIdleCallback = callback => setImmediate(callback, { didTimeout: false, timeRemaining: () => 50 });
globalThis.cancelIdleCallback = clearImmediate;
