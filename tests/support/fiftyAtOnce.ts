/** A copy may lose its lock on every try. It is then sent again, as a carrier or the app would. */
export async function fiftyAtOnce(send) {
  const outcomes = await Promise.allSettled(Array.from({ length: 50 }, () => send()));
  const replies = [];

  for (const outcome of outcomes) {
    replies.push(outcome.status === 'fulfilled' ? outcome.value : await send());
  }

  return replies;
}
