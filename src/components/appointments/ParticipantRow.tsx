import type { ReactNode } from 'react';
import { formatParticipantName } from '../../utils/format/appointments';
import { Avatar } from '../common/Avatar';
import { SummaryRow } from '../common/SummaryRow';

interface ParticipantRowProps {
  participant: { name: string } | null;
  photoUri?: string;
  details?: string;
  trailing?: ReactNode;
}

export function ParticipantRow({ participant, photoUri, details, trailing }: ParticipantRowProps) {
  return (
    <SummaryRow
      leading={<Avatar name={participant?.name ?? ''} photoUri={photoUri} />}
      title={formatParticipantName(participant)}
      subtitle={details}
      trailing={trailing}
    />
  );
}
