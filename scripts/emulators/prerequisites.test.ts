import {once} from 'node:events';
import {createServer} from 'node:net';

import {
  assertInstalled,
  assertNodeVersion,
  assertPortFree,
  readPortVariable,
} from './prerequisites';

describe('assertNodeVersion', () => {
  it.each(['20.19.0', '20.100.1', '22.0.0'])('accepts %s', version => {
    expect(() => assertNodeVersion(version, '20.19')).not.toThrow();
  });

  it.each(['18.20.4', '20.9.0'])('names both versions for %s', version => {
    expect(() => assertNodeVersion(version, '20.19')).toThrow(
      `Node 20.19 or later is required, found ${version}.`,
    );
  });
});

describe('assertInstalled', () => {
  it('accepts a program that exits with 0', () => {
    expect(() => assertInstalled('Node', ['node', '--version'])).not.toThrow();
  });

  it('names a program that is not on PATH', () => {
    expect(() => assertInstalled('Java', ['missing-java', '-version'])).toThrow(
      'Java is required, but `missing-java -version` failed: install it and add it to PATH.',
    );
  });

  it('rejects a program that exits with an error', () => {
    expect(() => assertInstalled('Java', ['false'])).toThrow(
      'Java is required',
    );
  });
});

describe('assertPortFree', () => {
  const host = '127.0.0.1';
  let server;
  let port;

  beforeEach(async () => {
    server = createServer().listen(0, host);
    await once(server, 'listening');
    port = server.address().port;
  });

  afterEach(() => server.close());

  it('names a port that is in use', async () => {
    await expect(
      assertPortFree({host, port}, 'Expo', 'set EXPO_PORT'),
    ).rejects.toThrow(
      `Port ${port} (Expo) is in use: stop the process that holds it, or set EXPO_PORT.`,
    );
  });

  it('leaves a free port free', async () => {
    await once(server.close(), 'close');

    await assertPortFree({host, port}, 'Expo', 'set EXPO_PORT');

    await once(server.listen(port, host), 'listening');
    expect(server.listening).toBe(true);
  });
});

describe('readPortVariable', () => {
  afterEach(() => delete process.env.TEST_PORT);

  it('returns undefined when the variable is not set', () => {
    expect(readPortVariable('TEST_PORT')).toBeUndefined();
  });

  it('returns the port as a number', () => {
    process.env.TEST_PORT = '9000';

    expect(readPortVariable('TEST_PORT')).toBe(9000);
  });

  it.each(['abc', '80', '70000', '9000.5'])('rejects %s', value => {
    process.env.TEST_PORT = value;

    expect(() => readPortVariable('TEST_PORT')).toThrow(
      `TEST_PORT must be an integer from 1024 to 65000, received "${value}".`,
    );
  });
});
