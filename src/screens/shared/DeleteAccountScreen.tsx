import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExportRow } from '../../components/account/ExportRow';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useCurrentRole, useCurrentUser, useDeleteAccount } from '../../hooks/account/session';
import type { Role } from '../../services/schema.generated';
import { formatEmail } from '../../utils/format/email';

const OUTCOME_ICONS = {
  removed: { name: 'close-circle', color: 'danger' },
  kept: { name: 'information-circle', color: 'secondaryText' },
} as const;

function OutcomeCard({ outcome, role }: { outcome: keyof typeof OUTCOME_ICONS; role: Role }) {
  const { t } = useTranslation();
  const lines: readonly string[] = t(`account.deletion.${outcome}.${role}`, {
    returnObjects: true,
  });

  return (
    <Card>
      <SectionHeading title={t(`account.deletion.${outcome}.title`)} />
      {lines.map((line) => (
        <Row key={line} style={styles.line}>
          <Icon {...OUTCOME_ICONS[outcome]} />
          <Text>{line}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const deletion = useDeleteAccount();
  const role = useCurrentRole();

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', { email: formatEmail(user.email) }),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={
        <Button
          label={t('account.deletion.action')}
          variant="danger"
          isLoading={deletion.isPending}
          onPress={handleDelete}
        />
      }
    >
      <ScrollContent>
        {role === 'patient' && (
          <ListGroup title={t('account.deletion.exportFirst')}>
            <ExportRow />
          </ListGroup>
        )}
        <OutcomeCard outcome="removed" role={role} />
        <OutcomeCard outcome="kept" role={role} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
