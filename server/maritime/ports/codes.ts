export const normalCode = (code: string): string => code.replace(/[\s-]/g, '').toUpperCase();

export const isLocode = (code: string): boolean => /^[A-Z]{2}[A-Z0-9]{3}$/.test(code);

/** For a port that has no UN/LOCODE. Its place begins with 0 or 1, which no official code uses. */
export const localCode = (country: string, serial: number): string =>
  country + serial.toString(36).toUpperCase().padStart(3, '0');

export const isLocalCode = (code: string): boolean => /^..[01]/.test(code);
