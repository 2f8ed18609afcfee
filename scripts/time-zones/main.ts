import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import fullData from 'moment-timezone/data/packed/latest.json';
import {writeFileSync} from 'node:fs';
import path from 'node:path';

// The full history of every zone would add 0.7 MB to the app.
const FIRST_YEAR = 2000;
const LAST_YEAR = 2060;
const OUTPUT_PATH = path.resolve(
  __dirname,
  '../../src/lib/dates/timeZones.json',
);

const zones = moment.tz.names().map(name => {
  const {abbrs, untils, offsets} = moment.tz.zone(name) as moment.MomentZone;
  return {name, abbrs, untils, offsets};
});
const data = moment.tz.filterLinkPack(
  {version: fullData.version, zones, links: []},
  FIRST_YEAR,
  LAST_YEAR,
);

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({version: data.version, zones: data.zones, links: data.links}, null, 2)}\n`,
);
