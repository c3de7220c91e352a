import type { Fix, LiveVessel } from '../../../maritime/tracking/liveVessel';
import type { Fact } from '../../../maritime/tracking/watcher';
import type { Forecast } from '../../../maritime/voyage/voyages';

/** One rule, ready to be shown what its vessels do. */
export interface Matcher {
  onMove?(vessel: LiveVessel, from: Fix | null, to: Fix): void;
  onFact?(vessel: LiveVessel, fact: Fact): void;
  /** Soon after she has moved. Forecasts are costly, so not after every report. */
  onForecast?(vessel: LiveVessel, forecast: Forecast, at: number): void;
  /** Every few seconds, whether or not she reports. */
  onClock?(vessel: LiveVessel, now: number): void;
}
