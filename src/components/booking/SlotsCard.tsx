import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Slot } from '../../services/schema.generated';
import { Card } from '../common/Card';
import { QueryContent } from '../common/QueryContent';
import { Spinner } from '../common/Spinner';
import { SummaryRow } from '../common/SummaryRow';

interface SlotsCardProps {
  title: string;
  hint: string;
  slotsQuery: UseQueryResult<Slot[]>;
  children: (slots: Slot[]) => ReactNode;
}

/** The frame of a SlotGrid, with its loading and error states. */
export function SlotsCard({ title, hint, slotsQuery, children }: SlotsCardProps) {
  return (
    <Card>
      <SummaryRow title={title} subtitle={hint} isHeading />
      <QueryContent query={slotsQuery} placeholder={<Spinner style={styles.placeholder} />}>
        {children}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 200 } });
