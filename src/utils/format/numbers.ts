import { phoneLocale } from '../locale';

// Constructing an Intl format is slow on Hermes.
const formatCache = new Map<string, Intl.NumberFormat>();

function getFormat(fractionDigitCount: number, currency?: string): Intl.NumberFormat {
  const key = `${fractionDigitCount} ${currency}`;
  const format =
    formatCache.get(key) ??
    new Intl.NumberFormat(phoneLocale.languageTag, {
      style: currency === undefined ? 'decimal' : 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  formatCache.set(key, format);
  return format;
}

export function formatNumber(value: number, fractionDigitCount = 0): string {
  return getFormat(fractionDigitCount).format(value);
}

export function formatMoney(amount: number, currency: string): string {
  return getFormat(0, currency).format(amount);
}
