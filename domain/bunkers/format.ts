import dayjs from 'dayjs';

/** "612.50", "1,040.00". */
export const formatPrice = (usd: number): string =>
  usd.toLocaleString('en', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** "+4.50", "−12.00". */
export const formatChange = (usd: number): string =>
  `${usd < 0 ? '−' : '+'}${formatPrice(Math.abs(usd))}`;

/** "2027-03" as "Mar 2027". */
export const formatMonth = (month: string): string => dayjs(`${month}-01`).format('MMM YYYY');
