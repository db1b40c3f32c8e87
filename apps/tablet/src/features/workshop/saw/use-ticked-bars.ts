import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { SawBar } from '@pergola/domain/workshop';
import { useMemo } from 'react';

import { useQueuedCalls } from '../../sync';

/** `bars` with the ticks that this device has not yet sent. */
export function useTickedBars(bars: SawBar[]): SawBar[] {
  const calls = useQueuedCalls(workshopRoutes.setBarCut);
  return useMemo(() => {
    const queuedTicks = new Map(
      calls.filter((call) => !call.isRefused).map(({ input }) => [input.params.id, input.body.isCut]),
    );
    return bars.map((bar): SawBar => {
      const isCut = queuedTicks.get(bar.id);
      return isCut === undefined || bar.status === 'settled'
        ? bar
        : { ...bar, status: isCut ? 'cut' : 'planned' };
    });
  }, [bars, calls]);
}
