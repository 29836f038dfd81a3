import { format } from 'date-fns/format';

/** Formats 1694 as "28:14". */
export function formatDuration(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats (1, "day") as "1 day" and (2, "day") as "2 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats 0.794 as "79%". */
export function formatPercent(fraction: number): string {
  // 0.575 * 100 is 57.49999999999999, so the product is rounded to 6 decimals first.
  return `${Math.round(Number((fraction * 100).toFixed(6)))}%`;
}

/** Formats as "Tue 19 Jan". */
export function formatShortDate(date: Date | number): string {
  return format(date, 'EEE d MMM');
}

/** Formats as "19 Jan 2027", with no-break spaces. */
export function formatDateWithYear(date: Date | number): string {
  return format(date, 'd\u00A0MMM\u00A0yyyy');
}

/** Formats as "19 January 2027". */
export function formatLongDate(date: Date | number): string {
  return format(date, 'd MMMM yyyy');
}

export function formatPrice(priceMinor: number, currency: string): string {
  return new Intl.NumberFormat('en-GB', { style: 'currency', currency }).format(priceMinor / 100);
}

/** Formats 412880 as "413 KB" and 1240000 as "1.2 MB", with a no-break space. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes}\u00A0KB` : `${(kilobytes / 1000).toFixed(1)}\u00A0MB`;
}
