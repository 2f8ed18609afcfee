import {router} from 'expo-router';

import type {EntryType} from './data/entry';

export function openNewEntry(
  params: {promptId?: string; type?: EntryType} = {},
): void {
  router.push({pathname: '/entry/new', params});
}

export function getEntryHref(entryId: string) {
  return {pathname: '/entry/[entryId]', params: {entryId}} as const;
}

/** `entryId` is the id of a saved entry or of a draft. */
export function getEditorHref(entryId: string) {
  return {pathname: '/entry/edit/[entryId]', params: {entryId}} as const;
}
