/** Where the documents that clients read live in Firestore. */
export const paths = {
  rooms: 'rooms',
  users: 'users',

  user: (userId: string) => `users/${userId}`,
  settings: (userId: string) => `users/${userId}/settings/main`,
  balance: (userId: string) => `users/${userId}/credit/balance`,

  ledger: (userId: string) => `users/${userId}/ledger`,
  calls: (userId: string) => `users/${userId}/calls`,
  contacts: (userId: string) => `users/${userId}/contacts`,
  blocklist: (userId: string) => `users/${userId}/blocklist`,
  deviceTokens: (userId: string) => `users/${userId}/deviceTokens`,
  numbers: (userId: string) => `users/${userId}/numbers`,
  voicemails: (userId: string) => `users/${userId}/voicemails`,
  texts: (userId: string) => `users/${userId}/texts`,
  textThreads: (userId: string) => `users/${userId}/textThreads`,

  signals: (mailboxId: string) => `mailboxes/${mailboxId}/signals`,
};
