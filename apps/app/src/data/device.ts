import type { AutoSync } from '@trace/device/auto-sync';
import type { Device } from '@trace/device/device';
import type { SyncStatus } from '@trace/device/sync/status';
import { createContext, use, useSyncExternalStore } from 'react';

export interface OpenDevice {
  device: Device;
  autoSync: Pick<AutoSync, 'now'>;
}

export const DeviceContext = createContext<OpenDevice | null>(null);

const useOpenDevice = (): OpenDevice => use(DeviceContext) as OpenDevice;

export const useDevice = (): Device => useOpenDevice().device;

export function useSyncNow(): () => Promise<void> {
  const { autoSync } = useOpenDevice();
  return () => autoSync.now();
}

export function useSyncStatus(): SyncStatus {
  const device = useDevice();
  return useSyncExternalStore(device.onStatus, () => device.status);
}
