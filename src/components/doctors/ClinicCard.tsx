import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import type { DoctorSummary } from '../../services/schema.generated';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ClinicMap } from './ClinicMap';

function getMapsAppUrl({ lat, lng, clinic_name }: DoctorSummary): string {
  return Platform.OS === 'ios'
    ? `maps://?ll=${lat},${lng}&q=${encodeURIComponent(clinic_name)}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

export function ClinicCard({ doctor }: { doctor: DoctorSummary }) {
  const { t } = useTranslation();

  function handleOpenMaps() {
    Linking.openURL(getMapsAppUrl(doctor)).catch(() =>
      showToast({ tone: 'danger', title: t('doctor.noMapsApp') }),
    );
  }

  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {doctor.clinic_name}
        </Text>
        <Text color="secondaryText" selectable>
          {doctor.address}
        </Text>
      </View>
      <ClinicMap position={doctor} />
      <Button
        label={t('doctor.openInMaps')}
        icon="map-outline"
        variant="tinted"
        isCompact
        onPress={handleOpenMaps}
      />
    </Card>
  );
}
