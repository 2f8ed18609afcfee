import {readdirSync} from 'node:fs';

/** Values that exist in the bundled content or the sample data, by path parameter. */
const SAMPLE_PARAMETERS = {
  '[book]': 'Gen',
  'reading-plans/[planId]': 'fasting-in-the-bible',
  '[planId]': 'daniel-7',
  '[articleId]': 'safety',
  '[reference]': 'Ps.23',
  '[fastId]': 'sample-fast-1',
  '[entryId]': 'sample-entry-1',
  '[topicId]': '1',
  '[groupId]': 'sample-group',
  '[code]': 'ABC234',
};

function toSamplePath(routeFile: string, parameters: Record<string, string>) {
  const path = routeFile.replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$/g, '');
  const entry = Object.entries(parameters).find(([pattern]) =>
    path.includes(pattern),
  );
  return `/${entry ? path.replace(/\[\w+\]/, entry[1]) : path}`;
}

/** Returns one path for each route file in app/. `overrides` replaces sample values, as in `{'[code]': code}`. */
export function listRoutePaths(overrides: Record<string, string> = {}) {
  return readdirSync('app', {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map(file => toSamplePath(file, {...SAMPLE_PARAMETERS, ...overrides}));
}
