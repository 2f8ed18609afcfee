import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';

export function assertNodeVersion(version: string, minimumVersion: string) {
  if (version.localeCompare(minimumVersion, 'en', {numeric: true}) < 0) {
    throw new Error(
      `Node ${minimumVersion} or later is required, found ${version}.`,
    );
  }
}

/** Runs the program, because macOS has a `java` on PATH even when Java is not installed. */
export function assertInstalled(name: string, command: [string, ...string[]]) {
  const [program, ...args] = command;
  if (spawnSync(program, args, {env: process.env}).status !== 0) {
    throw new Error(
      `${name} is required, but \`${command.join(' ')}\` failed: install it and add it to PATH.`,
    );
  }
}

/** `hint` says how to choose another port. */
export async function assertPortFree(
  address: {host: string; port: number},
  serverName: string,
  hint: string,
) {
  const server = createServer().listen(address);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(
      `Port ${address.port} (${serverName}) is in use: stop the process that holds it, or ${hint}.`,
      {cause},
    );
  }
  await once(server.close(), 'close');
}

/** Returns the port in the environment variable `name`, or undefined when it is not set. */
export function readPortVariable(name: string): number | undefined {
  const value = process.env[name];
  if (!value) return undefined;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65000) {
    throw new Error(
      `${name} must be an integer from 1024 to 65000, received "${value}".`,
    );
  }
  return port;
}
