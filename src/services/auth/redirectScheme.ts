/** Google returns to an app through its client id, reversed. */
export const redirectSchemeOf = (clientId: string) => clientId.split('.').reverse().join('.');
