import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';

export function VerificationBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="shield-outline"
      title={t('doctor.unverified.title')}
      message={t('doctor.unverified.message')}
    />
  );
}
