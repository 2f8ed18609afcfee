import {FASTING_MIGRATION} from './001-fasting';
import {BIBLE_MIGRATION} from './002-bible';
import {JOURNAL_MIGRATION} from './003-journal';
import {COMMUNITY_MIGRATION} from './004-community';

/** The migration at index N takes `user_version` from N to N + 1. Released entries never change. */
export const MIGRATIONS: readonly string[] = [
  FASTING_MIGRATION,
  BIBLE_MIGRATION,
  JOURNAL_MIGRATION,
  COMMUNITY_MIGRATION,
];
