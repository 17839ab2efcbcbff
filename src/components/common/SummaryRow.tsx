import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

interface SummaryRowProps extends ViewProps {
  /** An IconTile or an Avatar. */
  leading?: ReactNode;
  title: string;
  titleColor?: ColorName;
  isHeading?: boolean;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A title above its subtitle, followed by `children` as further lines. */
export function SummaryRow(props: SummaryRowProps) {
  const { leading, title, titleColor, isHeading, subtitle, trailing, children, ...rowProps } =
    props;
  return (
    <Row gap="md" {...rowProps}>
      {leading}
      <View style={styles.texts}>
        <Text
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'heading' : 'item'}
          color={titleColor}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
