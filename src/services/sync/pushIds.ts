/**
 * A push id is `<request id>` for the version that creates a record, and `<origin id>/<request id>`
 * for each later one. The origin id is the id of the creating request.
 *
 * A device replaces a version only after merging it, so versions with one origin id form a single
 * history. A record that is lost and uploaded again starts another.
 */
const SEPARATOR = '/';

/** `replacedPushId` is `null` when the request creates the record or replaces an invalid one. */
export function createPushId(requestId: string, replacedPushId: string | null): string {
  if (replacedPushId === null) return requestId;
  return `${getOriginId(replacedPushId)}${SEPARATOR}${requestId}`;
}

export function getOriginId(pushId: string): string {
  return pushId.split(SEPARATOR)[0] ?? pushId;
}
