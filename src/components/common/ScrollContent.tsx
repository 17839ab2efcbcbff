import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useScrollProps } from '../../hooks/common/useScrollProps';

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  return <ScrollView {...useScrollProps(onRefresh)}>{children}</ScrollView>;
}
