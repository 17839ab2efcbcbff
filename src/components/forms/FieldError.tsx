import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}
