import { useState } from 'react';
import { useWorkspace } from './useWorkspace';

export function usePullToSync() {
  const workspace = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await workspace.open.scheduler.request({ retryFailed: true });
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
