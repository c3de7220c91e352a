type NumberArray = Uint8Array | Int32Array | Float64Array;

/** Returns `array` if it holds `length` elements, and otherwise a larger, zero-padded copy. */
export function ensureCapacity<Values extends NumberArray>(array: Values, length: number): Values {
  if (array.length >= length) return array;
  const ArrayType = array.constructor as new (length: number) => Values;
  const larger = new ArrayType(Math.max(length, Math.ceil(array.length * 1.5)));
  larger.set(array);
  return larger;
}
