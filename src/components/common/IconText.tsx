import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  color?: ColorName;
  children: string;
}

/** A caption with a leading icon. */
export function IconText({ icon, color = 'secondaryText', children }: IconTextProps) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color}>
        {children}
      </Text>
    </Row>
  );
}
