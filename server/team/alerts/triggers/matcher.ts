import type { Fix, LiveVessel } from '../../../maritime/tracking/liveVessel';
import type { Fact } from '../../../maritime/tracking/watcher';
import type { Forecast } from '../../../maritime/voyage/voyages';

/** One rule, ready to be shown what its vessels do. */
export interface Matcher {
  onMove?(vessel: LiveVessel, from: Fix | null, to: Fix): void;
  onFact?(vessel: LiveVessel, fact: Fact): void;
  /** In rounds, since forecasts cost too much to follow every report. */
  onForecast?(vessel: LiveVessel, forecast: Forecast, at: number): void;
  /** In rounds, whether or not she reports. */
  onClock?(vessel: LiveVessel, now: number): void;
}
