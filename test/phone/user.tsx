import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { pick } from '@react-native-documents/picker';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import Share from 'react-native-share';
import { App } from '../../src/app/App';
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
];
const laidOut = new WeakSet();

async function settle() {
  await act(() => new Promise(resolve => setTimeout(resolve, 5)));
  // A list draws its rows only once it knows its size.
  for (const list of screen.queryAllByTestId('list').filter(each => !laidOut.has(each))) {
    laidOut.add(list);
    await fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 4000 } } });
  }
}

async function eventually(check) {
  for (let tries = 0; ; tries++) {
    await settle();
    try {
      return check();
    } catch (error) {
      if (tries > 150) throw error;
    }
  }
}

const last = elements => elements[elements.length - 1];

async function start() {
  await render(<App />);
  await eventually(() => expect(screen.queryByLabelText('Loading')).toBeNull());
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
    await fireEvent.press(await eventually(() => last(screen.getAllByRole(role, { name, disabled: false }))));
    await settle();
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
  seeNo: text => eventually(() => expect(screen.queryAllByText(text)).toHaveLength(0)),
  figure: (label, value) => eventually(() => screen.getAllByLabelText(`${label}: ${value}`)),
  async share(name) {
    Share.open.mockClear();
    await user.tap(name);
    const { url, type } = await eventually(() => Share.open.mock.calls[0][0]);
    const bytes = readFileSync(new URL(url));
    return { name: basename(url), type, bytes, text: bytes.toString() };
  },
  async print(name) {
    const file = await user.share(name);
    expect([file.type, file.name.slice(-4)]).toEqual(['application/pdf', '.pdf']);
    return file.text;
  },
  async pick(button, name, content) {
    writeFileSync(join(storage.folder, name), content);
    pick.mockResolvedValueOnce([{ name, uri: pathToFileURL(join(storage.folder, name)).href }]);
    await user.tap(button);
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
    useNewFolder();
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
