import {parseISO} from 'date-fns/parseISO';
import {z} from 'zod';

import type {UserProfile} from '@contracts/profile';

import {removePrivateText, tablesSchema} from './tables';
import {findTimestampProblem, type RecordProblem} from './timestamps';

const FORMAT = 'horeb-backup';
const VERSION = 1;
export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;
/** What a UTF-8 decoder puts in place of the bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const formatSchema = z.object({format: z.literal(FORMAT)});
const versionSchema = z.object({version: z.int().positive()});

/** Accepts any ISO 8601 spelling of a time, and returns the one that `Date.parse` always reads. */
const isoTimeSchema = z
  .string()
  .transform(text => parseISO(text))
  .pipe(z.date())
  .transform(date => date.toISOString());

const backupSchema = z.object({
  exportedAt: isoTimeSchema,
  hasPrivateText: z.boolean(),
  preferences: z.record(z.string(), z.unknown()),
  tables: tablesSchema,
});
export type Backup = z.infer<typeof backupSchema>;

/** The export holds it for the user to read. An import ignores it. */
export interface ExportedAccount {
  email: string;
  profile: UserProfile;
}

export type FileProblem =
  | {
      reason:
        | 'tooLarge'
        | 'unreadable'
        | 'empty'
        | 'foreign'
        | 'damaged'
        | 'encoding'
        | 'newerVersion';
    }
  | RecordProblem;

export class BackupFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(
      `The file must be a version ${VERSION} backup, found ${JSON.stringify(problem)}`,
    );
    this.name = 'BackupFileError';
  }
}

/** Removes the private text from `backup.tables` unless `backup.hasPrivateText`. */
export function serializeBackup(
  {tables, ...backup}: Backup,
  account: ExportedAccount | null,
): string {
  const json = JSON.stringify({
    format: FORMAT,
    version: VERSION,
    ...backup,
    account: account && {email: account.email, profile: account.profile},
    tables: backup.hasPrivateText ? tables : removePrivateText(tables),
  });
  // Escaped, the user's own replacement characters differ from those of a wrong encoding.
  return json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch {
    if (text.trim() === '') throw new BackupFileError({reason: 'empty'});
    throw new BackupFileError({
      reason: text.includes(FORMAT) ? 'damaged' : 'foreign',
    });
  }
}

function getSchemaProblem(error: z.ZodError): FileProblem {
  const [, tableName, index, field] = error.issues[0]?.path ?? [];
  const table = tablesSchema.keyof().safeParse(tableName).data;
  return table && typeof index === 'number'
    ? {
        reason: 'invalidRecord',
        table,
        index,
        field: typeof field === 'string' ? field : null,
      }
    : {reason: 'damaged'};
}

/** Throws a BackupFileError unless the whole of `text` is valid. */
export function parseBackup(text: string): Backup {
  const value = parseJson(text);
  if (!formatSchema.safeParse(value).success)
    throw new BackupFileError({reason: 'foreign'});
  const version = versionSchema.safeParse(value).data?.version;
  if (!version) throw new BackupFileError({reason: 'damaged'});
  if (version > VERSION) throw new BackupFileError({reason: 'newerVersion'});
  if (text.includes(REPLACEMENT_CHARACTER))
    throw new BackupFileError({reason: 'encoding'});
  const result = backupSchema.safeParse(value);
  if (!result.success)
    throw new BackupFileError(getSchemaProblem(result.error));
  const timestampProblem = findTimestampProblem(result.data.tables);
  if (timestampProblem) throw new BackupFileError(timestampProblem);
  return result.data;
}
