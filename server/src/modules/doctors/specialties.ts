import { createIndexKeys, createPrefixKey, createQueryKeys } from '../../utils/search-keys.js';

export const SPECIALTIES = [
  'general_practice',
  'cardiology',
  'endocrinology',
  'internal_medicine',
  'geriatrics',
  'nephrology',
  'neurology',
  'ophthalmology',
  'dermatology',
  'gastroenterology',
  'pulmonology',
  'orthopedics',
  'rheumatology',
  'otolaryngology',
  'urology',
  'gynecology',
  'pediatrics',
  'oncology',
  'psychiatry',
  'psychology',
  'dentistry',
  'podiatry',
  'dietetics',
  'diabetes_education',
  'physiotherapy',
] as const;

export type Specialty = (typeof SPECIALTIES)[number];

const SEARCH_TERMS: Record<Specialty, string> = {
  general_practice: 'general practice practitioner gp family medicine primary care physician',
  cardiology: 'cardiology cardiologist cardiac cardiovascular heart hypertension blood pressure',
  endocrinology:
    'endocrinology endocrinologist diabetes diabetologist thyroid hormones blood sugar',
  internal_medicine: 'internal medicine internist physician',
  geriatrics: 'geriatrics geriatrician elderly senior care',
  nephrology: 'nephrology nephrologist kidneys renal',
  neurology: 'neurology neurologist brain nerves stroke headache',
  ophthalmology: 'ophthalmology ophthalmologist eyes vision retina care',
  dermatology: 'dermatology dermatologist skin',
  gastroenterology: 'gastroenterology gastroenterologist stomach digestion liver',
  pulmonology: 'pulmonology pulmonologist lungs breathing asthma',
  orthopedics: 'orthopedics orthopaedics orthopedist bones joints knee hip',
  rheumatology: 'rheumatology rheumatologist arthritis joints',
  otolaryngology: 'otolaryngology otolaryngologist ent ears nose throat hearing',
  urology: 'urology urologist bladder prostate',
  gynecology: 'gynecology gynaecology gynecologist gynaecologist womens',
  pediatrics: 'pediatrics paediatrics pediatrician paediatrician children',
  oncology: 'oncology oncologist cancer',
  psychiatry: 'psychiatry psychiatrist mental health depression',
  psychology: 'psychology psychologist therapist mental health',
  dentistry: 'dentistry dental teeth tooth',
  podiatry: 'podiatry podiatrist foot feet care',
  dietetics: 'dietetics dietitian dietician nutritionist food',
  diabetes_education: 'diabetes education educator blood sugar',
  physiotherapy: 'physiotherapy physiotherapist physical therapy therapist rehabilitation',
};

// A short surname is often one letter away from a term: "Long" must not match "lung".
const MIN_LENGTH_FOR_TYPOS = 6;

const specialtyIndex = SPECIALTIES.map((specialty) => ({
  specialty,
  keys: new Set(createIndexKeys(SEARCH_TERMS[specialty])),
}));

/** Returns the specialties that one normalized search `word` refers to. */
export function findSpecialties(word: string): Specialty[] {
  const queryKeys =
    word.length >= MIN_LENGTH_FOR_TYPOS ? createQueryKeys(word) : [createPrefixKey(word)];
  return specialtyIndex
    .filter(({ keys }) => queryKeys.some((key) => keys.has(key)))
    .map(({ specialty }) => specialty);
}
