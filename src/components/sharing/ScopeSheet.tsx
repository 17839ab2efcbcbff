import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Grant, Scope } from '../../services/schema.generated';
import { getErrorMessage } from '../../utils/errorMessage';
import { ParticipantRow } from '../appointments/ParticipantRow';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { FieldError } from '../forms/FieldError';
import { ScopeOptions } from './ScopeOptions';

interface ScopeSheetProps {
  grant: Pick<Grant, 'grantee_name' | 'grantee_role' | 'scope'>;
  submitLabel: string;
  /** Saves the chosen scope. The sheet closes when it succeeds. */
  mutation: UseMutationResult<unknown, Error, Scope>;
  onClose: () => void;
}

export function ScopeSheet({ grant, submitLabel, mutation, onClose }: ScopeSheetProps) {
  const { t } = useTranslation();
  const [scope, setScope] = useState(grant.scope);

  function handleClose() {
    mutation.reset();
    onClose();
  }

  return (
    <Sheet
      title={t('sharing.scopeQuestion')}
      onClose={handleClose}
      footer={
        <>
          {mutation.isError && <FieldError message={getErrorMessage(mutation.error)} />}
          <Button
            label={submitLabel}
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate(scope, { onSuccess: onClose })}
          />
        </>
      }
    >
      <ParticipantRow
        participant={{ name: grant.grantee_name }}
        details={t(`sharing.roles.${grant.grantee_role}.description`)}
      />
      <ScopeOptions value={scope} onChange={setScope} />
    </Sheet>
  );
}
