import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';

export const SOUNDFONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';

/** A file that each required Debian package installs. */
const PACKAGE_FILES = {
  ffmpeg: '/usr/bin/ffmpeg',
  fluidsynth: '/usr/bin/fluidsynth',
  'fluid-soundfont-gm': SOUNDFONT_PATH,
  festival: '/usr/bin/festival',
  'festvox-us-slt-hts': '/usr/share/festival/voices/us/cmu_us_slt_arctic_hts',
};

export type PackageName = keyof typeof PACKAGE_FILES;

export function assertPackagesInstalled(packageNames: PackageName[]): void {
  const missingNames = [...new Set(packageNames)].filter(
    name => !existsSync(PACKAGE_FILES[name]),
  );
  if (missingNames.length > 0) {
    throw new Error(`Missing Debian packages: ${missingNames.join(' ')}`);
  }
}

/** Runs `command` to completion and returns its stdout followed by its stderr. */
export function runCommand(command: string, args: string[]): string {
  const result = spawnSync(command, args, {encoding: 'utf8'});
  if (result.error) throw result.error;
  if (result.status !== 0) {
    throw new Error(
      `${command} exited with status ${result.status}: ${result.stderr.trim()}`,
    );
  }
  return result.stdout + result.stderr;
}

export function runFfmpeg(args: string[]): string {
  return runCommand('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args]);
}

export function probeDurationSec(filePath: string): number {
  return Number(
    runCommand('ffprobe', [
      ...['-v', 'error', '-show_entries', 'format=duration'],
      ...['-of', 'csv=p=0', filePath],
    ]),
  );
}

/** Measures integrated loudness and true peak as EBU R 128 defines them. */
export function measureLoudness(filePath: string) {
  const output = runFfmpeg([
    ...['-i', filePath, '-af', 'ebur128=peak=true:framelog=verbose'],
    ...['-f', 'null', '-'],
  ]);
  const match = /I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s.exec(output);
  if (!match) throw new Error(`ffmpeg printed no loudness for ${filePath}`);
  return {loudnessLufs: Number(match[1]), truePeakDb: Number(match[2])};
}
