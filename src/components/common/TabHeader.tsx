import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { NotificationBell } from '../notifications/NotificationBell';
import { HeaderPanel } from './HeaderPanel';
import { HeaderText } from './HeaderText';
import { Row } from './Row';

const SEARCH_FIELD_OVERLAP = 26;

interface TabHeaderProps {
  title: string;
  /** A line above the title: text, or a control such as the place button. */
  overline: ReactNode;
  /** IconButtons before the notification bell. */
  actions?: ReactNode;
  /** A SearchField that overlaps the lower edge. */
  searchField?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, overline, actions, searchField }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <HeaderPanel style={searchField !== undefined && styles.panelWithSearch}>
        <Row>
          <View style={styles.texts}>
            {typeof overline === 'string' ? (
              <HeaderText numberOfLines={1}>{overline}</HeaderText>
            ) : (
              overline
            )}
            <HeaderText role="heading" variant="title">
              {title}
            </HeaderText>
          </View>
          {actions}
          <NotificationBell />
        </Row>
      </HeaderPanel>
      {searchField && <View style={styles.searchField}>{searchField}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  texts: { flex: 1, paddingLeft: spacing.xs },
  panelWithSearch: { paddingBottom: SEARCH_FIELD_OVERLAP + spacing.md },
  searchField: { marginTop: -SEARCH_FIELD_OVERLAP, marginHorizontal: spacing.lg },
});
