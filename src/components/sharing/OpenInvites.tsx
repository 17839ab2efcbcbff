import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../services/schema.generated';
import { formatInviteSummary } from '../../utils/format/sharing';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { InviteCard } from './InviteCard';

/** Lists the invites with one of them expanded, by default the first. */
export function OpenInvites({ invites }: { invites: Invite[] }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const expandedInvite = invites.find(({ id }) => id === chosenId) ?? invites[0];

  return invites.map((invite) =>
    invite === expandedInvite ? (
      <InviteCard key={invite.id} invite={invite} />
    ) : (
      <ListGroup key={invite.id}>
        <ListRow
          icon="key-outline"
          title={t('sharing.invite.open', { code: invite.code })}
          subtitle={formatInviteSummary(invite)}
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={() => setChosenId(invite.id)}
        />
      </ListGroup>
    ),
  );
}
