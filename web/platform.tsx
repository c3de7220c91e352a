import { lazy, Suspense } from 'react';
import type { MapCanvasProps } from '../src/map/canvas';
import type { Platform } from '../src/services/platform';
import { DateInput } from './DateInput';
import { files } from './files';
import { photos } from './photos';
import { Slider } from './Slider';

// MapLibre is most of the app's weight, so it loads when a map is first shown.
const LoadedCanvas = lazy(async () => ({ default: (await import('./MapCanvas')).MapCanvas }));

const MapCanvas = (props: MapCanvasProps) => (
  <Suspense>
    <LoadedCanvas {...props} />
  </Suspense>
);

export const webPlatform: Platform = {
  kind: 'web',
  serverUrl: location.origin,
  restart: () => location.reload(),
  // Browsers offer service workers only over HTTPS or on loopback, and may refuse one.
  keepAppOffline: () => void navigator.serviceWorker?.register('/app/sw.js').catch(() => {}),
  alone: navigator.locks && ((name, work) => navigator.locks.request(name, work)),
  MapCanvas,
  DateInput,
  Slider,
  photos,
  files,
};
