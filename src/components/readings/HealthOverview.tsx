import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCurrentUser } from '../../hooks/account/session';
import { useReadings, useReadingsRefresh } from '../../hooks/readings/queries';
import { useUploadStatus } from '../../hooks/readings/uploadQueue';
import type { ReadingKind } from '../../services/schema.generated';
import { ListGroup } from '../common/ListGroup';
import { QueryContent } from '../common/QueryContent';
import { Row } from '../common/Row';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeading } from '../common/SectionHeading';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { TrendSection } from '../trends/TrendSection';
import { IncompleteListBanner } from './IncompleteListBanner';
import { LatestReadingTile } from './LatestReadingTile';
import { LatestReadingGuidance } from './ReadingGuidance';
import { ReadingRow } from './ReadingRow';

const RECENT_READING_COUNT = 5;

interface HealthOverviewProps {
  patientId: string;
  kinds: readonly ReadingKind[];
  /** Shows at the top in every state. */
  header: ReactNode;
  /** Shows below the latest values, and also until the readings have loaded. */
  actions?: ReactNode;
  /** Shows below the trends. */
  trendActions?: ReactNode;
  /** Shows below the recent readings. */
  footer: ReactNode;
  emptyState: ReactNode;
}

/** The scrolling content of a Health view: latest values, trends and recent readings. */
export function HealthOverview(props: HealthOverviewProps) {
  const { patientId, kinds, header, actions, trendActions, footer, emptyState } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, readings } = useReadings(patientId);
  const refreshReadings = useReadingsRefresh(patientId);
  const isOwner = useIsCurrentUser(patientId);
  const hasUploadBanner = useUploadStatus().waitingCount > 0 && isOwner;
  const [newestReading] = readings;

  if (newestReading === undefined) {
    return (
      <ScrollContent onRefresh={refreshReadings}>
        {header}
        {query.data === undefined && actions}
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={refreshReadings}>
      {header}
      {/* The upload banner already shows that the phone is offline. */}
      {!hasUploadBanner && <StaleDataBanner query={query} />}
      <IncompleteListBanner query={query} />
      {kinds.map((kind) => (
        <LatestReadingGuidance key={kind} patientId={patientId} kind={kind} />
      ))}
      <Row gap="md" canWrap style={styles.tiles}>
        {kinds.map((kind) => (
          <LatestReadingTile key={kind} patientId={patientId} kind={kind} />
        ))}
      </Row>
      {actions}
      <TrendSection patientId={patientId} kinds={kinds} defaultKind={newestReading.kind} />
      {trendActions}
      <View>
        <SectionHeading
          title={t('readings.recent')}
          onSeeAll={() => navigation.navigate('ReadingHistory', { patientId })}
        />
        <ListGroup>
          {readings.slice(0, RECENT_READING_COUNT).map((reading) => (
            <ReadingRow key={reading.id} patientId={patientId} reading={reading} hasDate />
          ))}
        </ListGroup>
      </View>
      {footer}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });
