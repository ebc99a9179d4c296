/** A submitted form. */
export interface Edit<Input> {
  /** Generated when a creation form opens, so that submitting it twice creates one record. */
  id: string;
  input: Input;
  /**
   * The values that the form opened with; absent for a new record. Only fields that differ from
   * them are written, so a change that sync delivered while the form was open is kept.
   */
  initialInput?: Input;
}

/** Returns the fields of `next` that are not strictly equal to those of `previous`. */
export function getChangedFields<Fields extends object>(
  previous: Partial<Fields> | undefined,
  next: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in next) {
    if (previous?.[key] !== next[key]) changedFields[key] = next[key];
  }
  return changedFields;
}
