// Inlined in the page, so that it runs a round trip or two before any script that is fetched.

import { ignore } from '@farline/common/ignore';
import { findRoomSlug } from '@farline/common/links';

import { readPageData } from '../shared/pageData';
import { postCall } from './postCall';
import type { JoinWords } from './words';

declare global {
  interface Window {
    early: { slug: string | null; description: Promise<Response> | null; joinPressed: boolean };
  }
}

const slug = findRoomSlug(location.pathname);

window.early = {
  slug,
  description: slug ? postCall('describeRoom', { slug }) : null,
  joinPressed: false,
};

// Opens the connection that Firestore will use. A preconnect link is ignored in private windows.
const firestore = document.currentScript?.dataset.firestore ?? '';
fetch(firestore, { method: 'HEAD', mode: 'no-cors', credentials: 'include' }).catch(ignore);

let scriptFailed = false;

function noteFailure({ target }: Event): void {
  const problem = document.getElementById('problem');
  if (!(target instanceof HTMLScriptElement) || !problem) return;

  scriptFailed = true;
  problem.textContent = readPageData<JoinWords>().words.errors.offline;
}

window.addEventListener('error', noteFailure, { capture: true });

window.addEventListener('submit', (event) => {
  event.preventDefault();
  if (scriptFailed) location.reload();

  window.early.joinPressed = true;
});
