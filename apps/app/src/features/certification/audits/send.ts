import { useQueryClient } from '@tanstack/react-query';
import type { Command } from '@trace/domain/commands/command';
import { useDevice, useSyncNow } from '~/data/device';

/** An auditor's screens show the server's figures, so a change is synced at once and they are read again. */
export function useRefresh(): () => Promise<void> {
  const [syncNow, queries] = [useSyncNow(), useQueryClient()];
  return async () => {
    await syncNow();
    await queries.invalidateQueries({ queryKey: ['online'] });
  };
}

export function useSend(): (command: Command, data: object) => Promise<void> {
  const [device, refresh] = [useDevice(), useRefresh()];
  return (command, data) => device.run(command, data).then(refresh);
}
