import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { SummaryRow } from '../common/SummaryRow';

interface AvailabilityCardProps {
  icon: IconName;
  title: string;
  hint: string;
  addLabel: string;
  onAdd: () => void;
  /** ListRows. */
  children: ReactNode;
}

export function AvailabilityCard(props: AvailabilityCardProps) {
  const { icon, title, hint, addLabel, onAdd, children } = props;

  return (
    <Card style={styles.card}>
      <SummaryRow
        leading={<IconTile icon={icon} size={44} />}
        title={title}
        subtitle={hint}
        isHeading
        style={styles.header}
      />
      {Children.map(children, (row) => (
        <>
          <Divider />
          {row}
        </>
      ))}
      <Button label={addLabel} icon="add" variant="tinted" isCompact onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  header: { marginBottom: spacing.md },
});
