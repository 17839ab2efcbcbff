import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useDeleteScheduleResource, type ScheduleResource } from '../../hooks/schedule/mutations';
import { IconButton } from '../common/IconButton';
import { Spinner } from '../common/Spinner';

interface RemoveButtonProps {
  resource: ScheduleResource;
  id: string;
  /** Identifies the item in the confirmation dialog and for screen readers. */
  name: string;
}

export function RemoveButton({ resource, id, name }: RemoveButtonProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const deletion = useDeleteScheduleResource(resource);

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t(`schedule.remove.${resource}.title`),
      message: t(`schedule.remove.${resource}.message`, { name }),
      confirmLabel: t('schedule.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id);
    }
  }

  if (deletion.isPending) {
    return <Spinner style={styles.spinner} />;
  }
  return (
    <IconButton
      icon="trash-outline"
      label={t('schedule.remove.action', { name })}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
