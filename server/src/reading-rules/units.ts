export type GlucoseUnits = 'mgdl' | 'mmol';

const MGDL_PER_MMOL = 18.016;

/** The result is not rounded, so that converting back gives the value that the user typed. */
export function convertToMgdl(value: number, units: GlucoseUnits): number {
  return units === 'mmol' ? value * MGDL_PER_MMOL : value;
}

/** Returns the displayed value: whole mg/dL, or mmol/L to one decimal place. */
export function convertFromMgdl(glucoseMgdl: number, units: GlucoseUnits): number {
  return units === 'mmol'
    ? Math.round((glucoseMgdl / MGDL_PER_MMOL) * 10) / 10
    : Math.round(glucoseMgdl);
}

/** Parses an unsigned number with a decimal comma or point. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
