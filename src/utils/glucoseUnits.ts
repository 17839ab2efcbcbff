import { t } from 'i18next';
import { unitsValues } from '../services/schema.generated';
import type { GlucoseUnits } from './readingRules';

/** ISO 3166 codes of the regions whose meters usually show mmol/L. */
const MMOL_REGION_CODES =
  'AU BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA'.split(
    ' ',
  );

export function getRegionUnits(regionCode: string | null): GlucoseUnits {
  return regionCode !== null && MMOL_REGION_CODES.includes(regionCode) ? 'mmol' : 'mgdl';
}

export function listUnitsOptions() {
  return unitsValues.map((value) => ({ value, label: t(`readings.units.${value}`) }));
}
