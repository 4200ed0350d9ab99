import { createStore, type StoreApi } from 'zustand';
import {
  DEFAULT_SWITCHES,
  type LaunchOptions,
  type PreviewCommand,
  type Switches,
} from './protocol';

export function subscribeToCommand<Type extends PreviewCommand['type']>(
  type: Type,
  listener: (command: Extract<PreviewCommand, { type: Type }>) => void,
): () => void {
  const handleMessage = ({ data }: MessageEvent): void => {
    if (data?.type === type) listener(data);
  };
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}

/** Reads the options from the URL's fragment and removes it, so that a reload does not repeat them. */
export function takeLaunchOptions(): LaunchOptions {
  const options = JSON.parse(decodeURIComponent(location.hash.slice(1)) || '{}') as LaunchOptions;
  history.replaceState(null, '', location.pathname + location.search);
  return options;
}

export function loadSwitches(
  phoneName: string,
  changes: Partial<Switches> = {},
): StoreApi<Switches> {
  const key = `${phoneName}:switches`;
  const saved = JSON.parse(sessionStorage.getItem(key) ?? '{}') as Partial<Switches>;
  const switches = createStore<Switches>(() => ({ ...DEFAULT_SWITCHES, ...saved }));
  switches.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(state)));
  switches.setState(changes);
  subscribeToCommand('setSwitches', (command) => switches.setState(command.switches));
  return switches;
}
