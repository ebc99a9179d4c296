/** Ids are derived from the file, so importing a record again finds it instead of copying it. */
import { parse, v5 } from 'uuid';

/** Changing the namespace or the parts of a key makes every earlier import look new. */
const NAMESPACE = parse('7c1f5e0a-3b64-4d8e-9a27-5f0d6c41b9e3');

export function deriveId(...keyParts: readonly (string | number)[]): string {
  return v5(JSON.stringify(keyParts), NAMESPACE);
}

/** Returns a `deriveId` for keys made of content, which gives each repetition its own id. */
export function createContentIdDeriver(): typeof deriveId {
  const occurrenceCounts = new Map<string, number>();
  return (...keyParts) => {
    const key = JSON.stringify(keyParts);
    const occurrenceCount = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceCount + 1);
    return deriveId(...keyParts, occurrenceCount);
  };
}
