import { type ComponentType, createContext, useContext } from 'react';
import type { MapCanvasProps } from '../map/canvas';
import type { DeviceFiles } from './deviceFiles';
import type { DevicePhotos } from './devicePhotos';
import type { PushChannel } from './pushChannel';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  /** A wall-clock value with no zone: "2027-01-07" or "2027-01-07T14:30". Empty when unset. */
  value: string;
  onChange(value: string): void;
  min?: string;
  max?: string;
}

export interface SliderProps {
  label: string;
  /** What a screen reader says for the value. */
  valueText?: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** Everything that differs between a phone and a browser. The entry point hands it in. */
export interface Platform {
  kind: 'phone' | 'web';
  /** The web app knows its server; on a phone the user names it. */
  serverUrl?: string;
  /** Loads the app anew, where the platform can. */
  restart?(): void;
  /** Saves the app's own files for use with no connection, where they are not installed. */
  keepAppOffline?(): void;
  /** Runs work in one browser tab at a time. */
  alone?(name: string, work: () => Promise<void>): Promise<void>;
  MapCanvas: ComponentType<MapCanvasProps>;
  DateInput: ComponentType<DateInputProps>;
  Slider: ComponentType<SliderProps>;
  photos: DevicePhotos;
  files: DeviceFiles;
  push?: PushChannel;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (!platform) throw new Error('The entry point must hand in a platform');
  return platform;
}
