declare module '@michaeljfazio/mids' {
  /** By the three country digits of an MMSI. */
  const mids: Record<string, [alpha2: string, ...others: string[]] | undefined>;
  export default mids;
}
