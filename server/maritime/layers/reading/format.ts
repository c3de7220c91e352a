/** Goes by the content, since an upload or an address may have no telling name. */
export function formatOf(bytes: Buffer): 'features' | 'grib' | 'table' {
  const first = bytes.toString('utf8', 0, 200).trimStart()[0];
  if (first === '[') return 'grib';
  // A zip lists its members' names in plain text.
  return first === '{' || bytes.includes('.shp') || bytes.includes('.SHP') ? 'features' : 'table';
}
