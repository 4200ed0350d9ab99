import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import type { PushPermission } from '../device/push';
import type { Outbox } from '../sync/outbox';
import type { Services } from './create-services';
import type { Preferences } from './preferences';
import type { SessionState } from './session';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}

export function usePushPermission(): PushPermission {
  return useStore(useServices().pushPermission.store);
}

export function useOutbox(): Outbox {
  return useServices().getOutbox(useSession());
}

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useServices();
  const value = useStore(preferences, (state) => state[key]);
  return [value, (nextValue) => preferences.setState({ [key]: nextValue })];
}
