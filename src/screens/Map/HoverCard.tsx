import { StyleSheet } from 'react-native';
import { formatAgo } from '../../../domain/format';
import { segmentLabel } from '../../../domain/vessels/segments';
import { statusLabel } from '../../../domain/vessels/status';
import { vesselTitle } from '../../../domain/vessels/vessel';
import { Txt } from '../../components/common';
import { portCaption } from '../../components/ports/PortRow';
import { useDebounced } from '../../hooks/useDebounced';
import { useFormat } from '../../hooks/useSession';
import type { Size } from '../../map/camera';
import type { Hover } from '../../map/canvas';
import { nearestSubject } from '../../map/subjects';
import { space } from '../../styles';
import { Floating } from './Floating';
import { useSubject } from './useSubject';

const WIDTH = 280;
const OFFSET = 14;
const REST_MS = 60;

const joined = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

/** Says what lies under the mouse, once it rests. */
export function HoverCard({ hover, room }: { hover?: Hover; room: Size }) {
  const format = useFormat();
  const rested = useDebounced(hover, REST_MS);
  const { vessel, port } = useSubject(rested && nearestSubject(rested.at, rested.features));
  const position = vessel?.position;
  const [title, ...lines] =
    (port && [port.name, portCaption(port)]) ??
    (position && [
      vesselTitle(vessel),
      joined(segmentLabel(vessel), vessel.flag),
      joined(
        statusLabel(position),
        position.sogKn !== null && format.speed(position.sogKn),
        formatAgo(position.ts),
      ),
      position.reportedDest && `Reported destination: ${position.reportedDest}`,
    ]) ??
    [];
  if (!hover || !rested || !title) return null;

  const { x, y } = rested;
  const beside = x < room.width - WIDTH ? { left: x + OFFSET } : { right: room.width - x + OFFSET };
  const level = y < room.height / 2 ? { top: y + OFFSET } : { bottom: room.height - y + OFFSET };
  return (
    <Floating role="tooltip" style={[styles.card, beside, level]}>
      <Txt variant="label">{title}</Txt>
      <Txt variant="caption" quiet>
        {lines.filter(Boolean).join('\n')}
      </Txt>
    </Floating>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    maxWidth: WIDTH - OFFSET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
});
