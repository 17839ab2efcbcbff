import type { RecordFormat } from './records';

interface ForaModel {
  namePattern: RegExp;
  format: RecordFormat;
  /** Over the Glucose profile, such a meter sends ketone or uric acid results as glucose. */
  isMultiParameter?: boolean;
  ignoresTimeOffset?: boolean;
}

// An allowlist, because the maker's thermometers, oximeters and scales offer the same service.
const MODELS: ForaModel[] = [
  { namePattern: /^FORA (6 CONNECT|MD6)/i, format: 'glucose', isMultiParameter: true },
  { namePattern: /^TAIDOC TD-?(4141|4206|4216)/i, format: 'glucose', isMultiParameter: true },
  { namePattern: /^(FORA GD40|TAIDOC TD-?4257|DIAMOND MINI)/i, format: 'glucose' },
  { namePattern: /^TNG VOICE/i, format: 'glucose', ignoresTimeOffset: true },
  { namePattern: /^(FORA (P30 PLUS|P80)|TEST-N-GO BP)/i, format: 'bp' },
  { namePattern: /^TAIDOC TD-?(3128|3129|3140|3261)/i, format: 'bp' },
  { namePattern: /^FORA D40/i, format: 'combined' },
];

export function findForaModel(name: string): ForaModel | undefined {
  return MODELS.find((model) => model.namePattern.test(name));
}
