import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCurrentUser } from '../../hooks/account/session';
import { useSharedPatient } from '../../hooks/sharing/patients';
import { readingKindValues, type ReadingKind } from '../../services/schema.generated';
import { EmptyState } from '../common/EmptyState';
import { QueryContent } from '../common/QueryContent';
import { ScrollContent } from '../common/ScrollContent';

interface ReadingAccessGateProps {
  patientId: string;
  /** Returns a ScrollContent or a list. */
  children: (kinds: readonly ReadingKind[]) => ReactNode;
}

/** Renders `children` only while the user may read the patient's readings. */
export function ReadingAccessGate({ patientId, children }: ReadingAccessGateProps) {
  const { t } = useTranslation();
  const query = useSharedPatient(patientId);
  const kinds = useIsCurrentUser(patientId) ? readingKindValues : query.data?.kinds;

  if (kinds !== undefined) {
    // A change of scope remounts the content, which then refetches.
    return <Fragment key={kinds.join()}>{children(kinds)}</Fragment>;
  }
  return (
    <ScrollContent>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            title={t('errors.forbidden')}
            message={t('readings.accessRemoved')}
          />
        )}
      </QueryContent>
    </ScrollContent>
  );
}
