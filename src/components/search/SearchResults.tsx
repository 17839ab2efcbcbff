import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { DoctorSearchResult } from '../../services/schema.generated';
import { PagedList } from '../common/PagedList';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Spinner } from '../common/Spinner';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { Text } from '../common/Text';
import { DoctorCard } from './DoctorCard';
import { ResultsMap } from './ResultsMap';

const LAYOUTS = ['list', 'map'] as const;

interface SearchResultsProps {
  query: UseInfiniteQueryResult<DoctorSearchResult[]>;
  filterBar: ReactNode;
  /** Shown above the list only, to leave the map its space. */
  banner: ReactNode;
  emptyState: ReactNode;
}

export function SearchResults({ query, filterBar, banner, emptyState }: SearchResultsProps) {
  const { t } = useTranslation();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('list');

  const toolbar = (
    <Row isSpread canWrap>
      <Row>
        <Text variant="item">{t('search.order')}</Text>
        {query.isPlaceholderData && <Spinner />}
      </Row>
      <SegmentedControl
        options={LAYOUTS.map((value) => ({ value, label: t(`search.layouts.${value}`) }))}
        value={layout}
        onChange={setLayout}
      />
    </Row>
  );

  // The list renders the loading, error and empty states of both layouts.
  if (layout === 'list' || !query.data?.length) {
    return (
      <PagedList
        query={query}
        header={
          <>
            {filterBar}
            {banner}
            {toolbar}
          </>
        }
        emptyState={emptyState}
        renderItem={(doctor) => <DoctorCard doctor={doctor} />}
      />
    );
  }
  return (
    <>
      <View style={styles.mapHeader}>
        <StaleDataBanner query={query} />
        {filterBar}
        {toolbar}
      </View>
      <ResultsMap
        doctors={query.data}
        onShowMore={query.hasNextPage ? query.fetchNextPage : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mapHeader: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
