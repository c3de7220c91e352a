import type { Subject } from '../../../domain/subjects';

interface Props {
  /** False while another screen or tab covers the map. */
  inView: boolean;
  /** The vessel or port that is open in the side panel. */
  selected?: Subject;
}

// SCAFFOLD
export function MapScreen(_props: Props) {
  return null;
}
