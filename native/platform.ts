// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import type { Platform } from '../src/services/platform';
import { DateInput } from './DateInput';
import { files } from './files';
import { MapCanvas } from './MapCanvas';
import { photos } from './photos';
import { Slider } from './Slider';

export const phonePlatform: Platform = {
  kind: 'phone',
  MapCanvas,
  DateInput,
  Slider,
  photos,
  files,
};
