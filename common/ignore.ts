/** For a failure that something else makes good. Say what, where it is used. */
export function ignore(): undefined {
  return undefined;
}
