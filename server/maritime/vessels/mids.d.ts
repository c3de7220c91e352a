declare module '@michaeljfazio/mids' {
  /** By the three country digits of an MMSI. */
  const mids: { default: Record<string, [alpha2: string, ...others: string[]] | undefined> };
  export default mids;
}
