import type {Page} from '@playwright/test';

/** Leaves Firestore's reads unanswered from now on, or only those whose request holds `bodyText`. */
export function stallFirestoreReads(page: Page, bodyText = '') {
  return page.route('**/google.firestore.v1.Firestore/Listen/**', route =>
    (route.request().postData() ?? '').includes(bodyText)
      ? undefined
      : route.fallback(),
  );
}

/** Leaves the requests whose URL matches `pattern` unanswered from now on. */
export function stallRequests(page: Page, pattern: RegExp) {
  return page.route(pattern, () => undefined);
}
