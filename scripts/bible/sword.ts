import {execFileSync, spawnSync} from 'node:child_process';

export interface SwordModule {
  moduleName: string;
  debianPackage: string;
}

export interface SwordEntry {
  key: string;
  markup: string;
}

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs a SWORD command and returns its standard output. */
export function runSwordCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

/** Exits with a one-line message if one of `modules`, or one of the SWORD commands, is not installed. */
export function requireSwordPackages(modules: SwordModule[]): void {
  const moduleList = spawnSync(
    'diatheke',
    ['-b', 'system', '-k', 'modulelistnames'],
    {encoding: 'utf8'},
  );
  const missingModules = moduleList.error
    ? [{debianPackage: 'diatheke'}]
    : modules.filter(
        ({moduleName}) => !moduleList.stdout.split('\n').includes(moduleName),
      );
  const missingPackages = missingModules.map(module => module.debianPackage);
  if (spawnSync('mod2imp').error) missingPackages.push('libsword-utils');

  if (missingPackages.length > 0) {
    console.error(`Missing Debian packages: ${missingPackages.join(' ')}`);
    process.exit(1);
  }
}

/** Returns every entry of a module, in module order. */
export function exportSwordModule({moduleName}: SwordModule): SwordEntry[] {
  return runSwordCommand('mod2imp', [moduleName])
    .split(/^\$\$\$/m)
    .slice(1)
    .map(entry => {
      const keyEnd = entry.indexOf('\n');
      return {key: entry.slice(0, keyEnd), markup: entry.slice(keyEnd + 1)};
    });
}
