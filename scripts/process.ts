import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs `command` on this terminal and resolves to its exit code. */
export async function runCommand(
  [program, ...args]: [string, ...string[]],
  env: Record<string, string> = {},
): Promise<number> {
  const child = spawn(program, args, {
    stdio: 'inherit',
    env: {...process.env, ...env},
  });
  // Ctrl-C signals the child too: keep running until it has exited.
  const ignoreSignal = () => {};
  process.on('SIGINT', ignoreSignal);
  await once(child, 'exit');
  process.off('SIGINT', ignoreSignal);
  return child.exitCode ?? 1;
}

/** Runs a script's entry point: its result is the exit code, and an error prints as one line. */
export function runMain(main: () => Promise<number>) {
  main().then(
    exitCode => {
      process.exitCode = exitCode;
    },
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
}
