import { startJoinPage } from './startJoinPage';

// Firestore is most of the page's weight, and nothing waits for it until an answer is due.
startJoinPage(import('./mailboxes'));
