import type {Page} from '@playwright/test';

/** Leaves Firestore's reads unanswered from now on, or only those whose request holds `bodyText`. */
export function stallFirestoreReads(page: Page, bodyText = '') {
  return page.route('**/google.firestore.v1.Firestore/Listen/**', route =>
    (route.request().postData() ?? '').includes(bodyText)
      ? undefined
      : route.fallback(),
  );
}
