import type { LocalTime } from '@league/domain';
import type { ComponentType } from 'react';
import type { Analytics } from './analytics';
import type { Push } from './push';
import type { Speech } from './speech';
import type { Unsubscribe } from './unsubscribe';

export type SqlValue = string | number | null;
export type ExecuteSql = <Row = never>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;

export interface SqlDatabase {
  /** Transactions run one at a time, and resolve once committed to disk. Never nest them. */
  runTransaction<Result>(work: (execute: ExecuteSql) => Promise<Result>): Promise<Result>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string): WebSocket;
  /** The flag can be wrong, so it may trigger a request but never forbid one. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Links {
  /** The link that started the app. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens the phone's maps app with a route to an address or place name. */
  openDirections(destination: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

interface Sharing {
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  readClipboard(): Promise<string>;
}

export type ImageSource = 'camera' | 'gallery';
export type PickImageResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface Images {
  /** The result is a shrunken JPEG that stays on the phone until `deleteImage`. */
  pickImage(source: ImageSource, options: { isSquare: boolean }): Promise<PickImageResult>;
  /** The result of a `pickImage` during which Android destroyed the app, once. */
  takeInterruptedImage(): Promise<string | null>;
  /** Where a picked image is now. An app update moves it on iOS. */
  getCurrentUri(uri: string): string;
  readImage(uri: string): Promise<Blob>;
  deleteImage(uri: string): Promise<void>;
  /** Stores remote images on disk, so that they show offline. */
  prefetchImages(urls: string[]): Promise<void>;
  /** Deletes every remote image that is stored on disk. */
  clearCache(): Promise<void>;
}

export interface DateTimePickerProps {
  /** The field of `value` that the picker edits, and passes to `onChange`. */
  mode: keyof LocalTime;
  label: string;
  value: LocalTime;
  onChange(text: string): void;
}

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

/** Everything that only a phone can do. An entry point passes one implementation to `App`. */
export interface Device {
  /** The server's origin. */
  serverUrl: string;
  database: SqlDatabase;
  secureStorage: KeyValueStorage;
  network: Network;
  links: Links;
  sharing: Sharing;
  images: Images;
  speech: Speech;
  push: Push;
  analytics: Analytics;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  showConfirmDialog(options: ConfirmOptions): Promise<boolean>;
  playHaptic(kind: HapticKind): void;
  keepScreenAwake(): Unsubscribe;
  hideSplashScreen(): void;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  createUuid(): string;
}
