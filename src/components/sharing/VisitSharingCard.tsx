import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareWithDoctor } from '../../hooks/sharing/grants';
import type { Appointment } from '../../services/schema.generated';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScopeSheet } from './ScopeSheet';
import { formatScope } from './sharingFormat';

interface VisitSharingCardProps {
  appointment: Appointment;
  doctorName: string;
}

export function VisitSharingCard({ appointment, doctorName }: VisitSharingCardProps) {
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
            title={t('sharing.visit.status', { scope: formatScope(sharing.scope) })}
            subtitle={t('sharing.visit.manage')}
            onPress={() => navigation.navigate('Sharing')}
          />
        ) : (
          <ListRow
            icon="pulse"
            title={t('sharing.visit.share')}
            subtitle={t('sharing.visit.offer')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <ScopeSheet
          grant={{ grantee_name: doctorName, grantee_role: 'doctor', scope: 'both' }}
          submitLabel={t('sharing.visit.confirm')}
          mutation={shareWithDoctor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
