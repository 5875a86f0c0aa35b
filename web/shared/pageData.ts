import type { FirebaseOptions } from 'firebase/app';

/** What the build writes into each page, in that page's language. */
export interface PageData<Words> {
  words: Words;
  firebase: FirebaseOptions;
}

export const PAGE_DATA_ID = 'page-data';

export function readPageData<Words>(): PageData<Words> {
  return JSON.parse(document.getElementById(PAGE_DATA_ID)?.textContent ?? '') as PageData<Words>;
}

/** Fills in a text's one `{{placeholder}}`. The pages need no more of i18next than this. */
export function fill(text: string, value: string | number): string {
  return text.replace(/{{\w+}}/, () => String(value));
}
