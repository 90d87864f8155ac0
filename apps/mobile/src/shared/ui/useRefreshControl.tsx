import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../theme';

/** Returns a scroll view's `refreshControl`. It spins for a pull only, not for a background poll. */
export function useRefreshControl(
  refreshData?: () => Promise<unknown>
): ReactElement<RefreshControlProps> | undefined {
  const colors = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refreshData?.().finally(() => setIsRefreshing(false));
  }

  return (
    refreshData && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
