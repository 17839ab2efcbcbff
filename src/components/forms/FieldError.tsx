import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function FieldError({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}
