const CONSTRUCTOR_OWNERS = {
  RegExp: globalThis,
  Collator: Intl,
  DateTimeFormat: Intl,
  NumberFormat: Intl,
};

/**
 * Counts the objects that `runAction` constructs at a cost which only a phone shows: V8 caches
 * compiled patterns and locale data, also under `--jitless`, and Hermes caches neither.
 */
export async function countConstructions(runAction: () => Promise<void>) {
  const counts = { regExpCount: 0, intlCount: 0 };
  const restorers = Object.entries(CONSTRUCTOR_OWNERS).map(([name, owner]) => {
    const original = Reflect.get(owner, name) as new (...parameters: unknown[]) => object;
    function constructObject(parameters: unknown[]): object {
      counts[owner === Intl ? 'intlCount' : 'regExpCount'] += 1;
      return new original(...parameters);
    }
    const proxy = new Proxy(original, {
      construct: (_, parameters) => constructObject(parameters),
      apply: (_, __, parameters) => constructObject(parameters),
    });
    Reflect.set(owner, name, proxy);
    return () => Reflect.set(owner, name, original);
  });
  try {
    await runAction();
  } finally {
    for (const restoreConstructor of restorers) restoreConstructor();
  }
  return counts;
}
