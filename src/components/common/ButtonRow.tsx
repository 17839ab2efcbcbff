import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Row';

/** Lays buttons side by side across the full width, and stacks them when they do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row canWrap>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '38%', maxWidth: '100%' } });
