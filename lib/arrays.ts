/** Returns a copy of `values` that contains `value` once if `isMember`, and otherwise not at all. */
export function setMembership<Value>(values: Value[], value: Value, isMember: boolean): Value[] {
  const others = values.filter((candidate) => candidate !== value);
  return isMember ? [...others, value] : others;
}

export function toggleMembership<Value>(values: Value[], value: Value): Value[] {
  return setMembership(values, value, !values.includes(value));
}
