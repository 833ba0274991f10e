/** Excludes `endMs`, which is `Infinity` for an open end. */
export interface Period {
  startMs: number;
  endMs: number;
}

/** Returns the union as ascending periods that are not empty and do not touch. */
export function mergePeriods(periods: readonly Period[]): Period[] {
  const merged: Period[] = [];
  for (const period of periods.toSorted((first, second) => first.startMs - second.startMs)) {
    if (period.endMs <= period.startMs) continue;
    const last = merged.at(-1);
    if (last && period.startMs <= last.endMs) last.endMs = Math.max(last.endMs, period.endMs);
    else merged.push({ ...period });
  }
  return merged;
}

/** The result is empty, with `endMs <= startMs`, if the two do not overlap. */
export function intersectPeriods(first: Period, second: Period): Period {
  return {
    startMs: Math.max(first.startMs, second.startMs),
    endMs: Math.min(first.endMs, second.endMs),
  };
}

export function subtractPeriods(periods: readonly Period[], excluded: readonly Period[]): Period[] {
  return invertPeriods([...invertPeriods(periods), ...excluded]);
}

function invertPeriods(periods: readonly Period[]): Period[] {
  const merged = mergePeriods(periods);
  return mergePeriods(
    [-Infinity, ...merged.map(({ endMs }) => endMs)].map((startMs, index) => ({
      startMs,
      endMs: merged[index]?.startMs ?? Infinity,
    })),
  );
}
