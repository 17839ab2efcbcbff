import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/session';
import { formatValueWithUnit } from '../../utils/format/readings';
import { FLAG_THRESHOLDS, type Guidance } from '../../utils/readingRules';
import { GuidanceSteps } from './GuidanceSteps';

const PATIENT_STEPS = {
  low_glucose: ['takeSugar', 'recheckGlucose'],
  very_low_glucose: ['getHelp', 'takeSugar', 'recheckGlucose', 'contactDoctor'],
  very_high_bp: ['checkSymptoms', 'recheckPressure'],
} as const;

const RELATIVE_STEPS = {
  low_glucose: ['offerSugar', 'treatSevereLow'],
  very_low_glucose: ['offerSugar', 'treatSevereLow'],
  very_high_bp: ['checkTheirSymptoms', 'recheckTheirPressure'],
} as const;

interface GuidanceCardProps {
  guidance: Guidance;
  isForRelative?: boolean;
  footnote?: string;
}

export function GuidanceCard({ guidance, isForRelative, footnote }: GuidanceCardProps) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const steps = (isForRelative ? RELATIVE_STEPS : PATIENT_STEPS)[guidance];
  const threshold = formatValueWithUnit({ glucose_mgdl: FLAG_THRESHOLDS.glucose.low }, units);

  return (
    <GuidanceSteps
      tone={guidance === 'very_high_bp' ? 'danger' : 'violet'}
      title={t(`guidance.${guidance}.${isForRelative ? 'relativeTitle' : 'title'}`)}
      steps={steps.map((step) => t(`guidance.steps.${step}`, { threshold }))}
      footnote={footnote}
    />
  );
}
