import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';
import { App } from '../../src/app/App';
import { phone, resetPhone } from './fileModules';
import { mainDatabase, storage, useNewFolder } from './sqlite';

// The whole app on a real SQLite file, driven as a user would. e2e/user.ts does the same in Chromium.

const REAL = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'performance',
  'hrtime',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
];
const laidOut = new WeakSet();

async function settle(ms = 5) {
  await act(() => new Promise(resolve => setTimeout(resolve, ms)));
  // A list draws its rows only once it knows its size, and lets them be tapped only once it knows theirs.
  for (const list of screen.queryAllByTestId('list')) {
    for (const view of [list, ...list.queryAll(({ props }) => props.onLayout)].filter(each => !laidOut.has(each))) {
      laidOut.add(view);
      await act(async () =>
        view.props.onLayout?.({
          nativeEvent: { layout: { x: 0, y: 0, width: 390, height: view === list ? 1500 : 96 } },
        }),
      );
    }
  }
}

async function eventually(check) {
  for (const deadline = performance.now() + 10_000; ;) {
    await settle();
    try {
      expect(screen.queryAllByTestId('refreshing').length).toBe(0);
      return check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
  }
}

const ancestorsOf = element => (element ? [element, ...ancestorsOf(element.parent)] : []);
const ignoresTaps = ({ props }) => (props.pointerEvents ?? StyleSheet.flatten(props.style)?.pointerEvents) === 'none';
const last = elements => elements[elements.length - 1];

async function start() {
  await render(<App />);
  await eventually(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

export async function stop() {
  await cleanup();
  await waitFor(() => expect([...storage.connections.values()].some(({ open }) => open)).toBe(false));
}

export const user = {
  start,
  async restart() {
    await stop();
    await start();
  },
  async setToday(iso) {
    jest.setSystemTime(new Date(`${iso}T10:00:00`));
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  },
  async tap(name, role = 'button') {
    const target = await eventually(() => {
      const found = last(screen.getAllByRole(role, { name, disabled: false }));
      expect(ancestorsOf(found).some(ignoresTaps)).toBe(false);
      return found;
    });
    const inSheet = ancestorsOf(target).some(({ type }) => type === 'Modal');
    await fireEvent.press(target);
    // A sheet acts once it has closed.
    await settle(inSheet ? 130 : 5);
  },
  async fill(label, text) {
    await fireEvent.changeText(
      await eventually(() => last(screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput'))),
      text,
    );
  },
  holds: (label, text) =>
    eventually(() =>
      expect(last(screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput')).props.value).toBe(text),
    ),
  see: text => eventually(() => screen.getAllByText(text)),
  seeNo: text => eventually(() => expect(screen.queryAllByText(text).length).toBe(0)),
  figure: (label, value) => eventually(() => screen.getAllByLabelText(`${label}: ${value}`)),
  /** The file that the button shares or saves. */
  async share(name) {
    const before = phone.received.length;
    await user.tap(name);
    await eventually(() => expect(phone.received).toHaveLength(before + 1));
    await settle();
    return phone.received[before];
  },
  async print(name) {
    const file = await user.share(name);
    expect(file.name).toMatch(/-\d{4}-\d\d-\d\d\.pdf$/);
    return file.text;
  },
  async pick(button, name, content) {
    writeFileSync(join(storage.folder, name), content);
    phone.toPick = join(storage.folder, name);
    await user.tap(button);
    await settle(50);
  },
  async goOffline() {
    for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
      globalThis[name] = () => {
        throw new Error('There is no network');
      };
    }
  },
  countRows: async table => mainDatabase().prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
};

/** Gives each test of the file a fresh install on 1 May 2027. */
export function withFreshInstall() {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-05-01T10:00:00'), doNotFake: REAL });
    // Otherwise the testing library takes the timers for fake, and tries to advance them.
    process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
    // The app reads and writes by itself between steps, as it does on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    useNewFolder();
    resetPhone();
    await start();
  });
  afterEach(async () => {
    await stop();
    rmSync(storage.folder, { recursive: true });
  });
}

export function runJourneys(journeys) {
  withFreshInstall();
  for (const [name, journey] of Object.entries(journeys)) test(name, () => journey(user));
}
