/** Runs the work for every item, so that one failure holds up no other, then reports failures. */
export async function settleAll<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>
): Promise<void> {
  const results = await Promise.allSettled(items.map(work));
  const failures = results.filter((result) => result.status === 'rejected');

  if (failures.length > 0) {
    const reasons = failures.map((failure): unknown => failure.reason);

    throw new AggregateError(reasons, reasons.map(String).join('; '));
  }
}
