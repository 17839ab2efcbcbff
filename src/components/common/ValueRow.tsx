import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

/** A ListGroup row with a label and a value. A value that does not fit moves below the label. */
export function ValueRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row accessible isSpread canWrap style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      {typeof children === 'string' ? <Text variant="item">{children}</Text> : children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: spacing.xs, paddingVertical: 14 } });
