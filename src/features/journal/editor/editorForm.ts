import type {Control} from 'react-hook-form';

import {entryContentSchema, hasText, type EntryContent} from '../data/entry';

export const TEXT_REQUIRED = 'textRequired';

export const editorSchema = entryContentSchema.refine(hasText, {
  path: ['body'],
  error: TEXT_REQUIRED,
});

export type EditorControl = Control<EntryContent, unknown, EntryContent>;

/** Returns only the editor's fields of an entry or a draft, in a fixed order. */
export function pickContent({
  title,
  body,
  type,
  promptId,
  fastId,
  verseRefs,
}: EntryContent): EntryContent {
  return {title, body, type, promptId, fastId, verseRefs};
}

/** `savedContent` is null for an entry that has never been saved. */
export function needsDraft(
  content: EntryContent,
  savedContent: EntryContent | null,
): boolean {
  return savedContent
    ? JSON.stringify(pickContent(content)) !==
        JSON.stringify(pickContent(savedContent))
    : hasText(content);
}
