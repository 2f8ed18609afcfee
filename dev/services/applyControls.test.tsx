import {createTestServices} from '@test/fakes/createTestServices';

import {applyControls} from './applyControls';
import {DEFAULT_CONTROLS, devControls} from './devControls';

jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {getItemSync: () => null, setItemSync: jest.fn()},
}));

const NOW = Date.UTC(2027, 0, 10);

let fakes;
let services;

beforeEach(() => {
  devControls.setState(DEFAULT_CONTROLS);
  fakes = createTestServices({now: NOW});
  services = applyControls(fakes);
});

function downloadFile() {
  return services.mediaStore.download('topics/nave.sqlite', {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

it('adds clockOffsetMs to the time', () => {
  devControls.setState({clockOffsetMs: 5});
  expect(services.clock.getNow()).toBe(NOW + 5);
});

it('schedules notifications on the real clock', async () => {
  devControls.setState({clockOffsetMs: 5});
  await services.pushService.schedule({id: 'day-1', fireAt: NOW + 10});
  expect(fakes.pushService.pending[0].fireAt).toBe(NOW + 5);
});

it('reports isOffline to network subscribers', () => {
  const listener = jest.fn();
  const unsubscribe = services.network.subscribe(listener);
  devControls.setState({isOffline: true});
  unsubscribe();
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('fails a download while isOffline', async () => {
  devControls.setState({isOffline: true});
  await expect(downloadFile()).rejects.toMatchObject({reason: 'network'});
});

it('fails a download with the reason in downloadMode', async () => {
  devControls.setState({downloadMode: 'diskFull'});
  await expect(downloadFile()).rejects.toMatchObject({reason: 'diskFull'});
});

it('resumes a suspended read when databaseMode returns to normal', async () => {
  const connection = await services.databaseFiles.openUserDatabase();
  devControls.setState({databaseMode: 'readsHang'});
  const read = connection.getFirst('SELECT 1 AS value');
  expect(fakes.databaseFiles.queryCount).toBe(0);
  devControls.setState({databaseMode: 'normal'});
  expect(await read).toEqual({value: 1});
});

it('fails a write when databaseMode is writesFail', async () => {
  const connection = await services.databaseFiles.openUserDatabase();
  devControls.setState({databaseMode: 'writesFail'});
  await expect(connection.run('CREATE TABLE notes (body)')).rejects.toThrow(
    'writesFail',
  );
});
