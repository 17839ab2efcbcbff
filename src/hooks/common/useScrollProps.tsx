import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useBottomInset } from './useBottomInset';

/** The padding, keyboard behaviour and pull to refresh that every scrolling screen shares. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const bottomInset = useBottomInset();
  // Own state instead of the query's, so that a background refetch shows no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: {
      flexGrow: 1,
      gap: spacing.md,
      padding: spacing.lg,
      paddingBottom: spacing.lg + bottomInset,
    },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    ),
  } satisfies ScrollViewProps;
}
