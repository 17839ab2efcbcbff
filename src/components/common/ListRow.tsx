import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SummaryRow } from './SummaryRow';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, trailing, isDestructive, onPress }: ListRowProps) {
  const content = (
    <SummaryRow
      leading={icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'info'} />}
      title={title}
      titleColor={isDestructive ? 'danger' : 'text'}
      subtitle={subtitle}
      trailing={trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
      style={styles.row}
    />
  );

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({ row: { minHeight: 58, paddingVertical: spacing.md } });
