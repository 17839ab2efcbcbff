import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareWithDoctor } from '../../hooks/sharing/grants';
import type { Appointment } from '../../services/schema.generated';
import { formatScope } from '../../utils/format/sharing';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScopeSheet } from './ScopeSheet';

interface AppointmentSharingCardProps {
  appointment: Appointment;
  doctorName: string;
}

export function AppointmentSharingCard({ appointment, doctorName }: AppointmentSharingCardProps) {
  const { id, sharing } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareWithDoctor = useShareWithDoctor(id, doctorName);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        {sharing ? (
          <ListRow
            icon="checkmark-circle"
            title={t('sharing.appointment.status', { scope: formatScope(sharing.scope) })}
            subtitle={t('sharing.appointment.manage')}
            onPress={() => navigation.navigate('Sharing')}
          />
        ) : (
          <ListRow
            icon="pulse"
            title={t('sharing.appointment.share')}
            subtitle={t('sharing.appointment.offer')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <ScopeSheet
          grant={{ grantee_name: doctorName, grantee_role: 'doctor', scope: 'both' }}
          submitLabel={t('sharing.appointment.confirm')}
          mutation={shareWithDoctor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
