import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { Formatter } from '../../../domain/format';
import type { FleetMarkers } from '../../../domain/map/vesselMarkers';
import { Notice } from '../../components/common';
import { useMapChoices } from '../../hooks/useMapChoices';
import { useFormat, useReachable } from '../../hooks/useSession';
import { isUnreachable, messageOf } from '../../services/failure';
import { radius } from '../../styles';
import { Floating } from './Floating';

type Message = ComponentProps<typeof Notice>;

const NO_VESSELS: Message = {
  icon: 'ferry',
  title: 'No vessels yet',
  text: 'Ask whoever runs this server to name an AIS feed in AIS_FEEDS, or to import a recording.',
};

const NO_LISTS: Message = {
  icon: 'playlist-star',
  title: 'No list is on the map',
  text: 'Switch one on under Layers, or turn off “My lists only”.',
};

/** Why the map may not show the present. `trouble` is what keeps fresh positions away. */
function freshness(
  fleet: FleetMarkers | undefined,
  trouble: string | undefined,
  format: Formatter,
) {
  const warning = (icon: Message['icon'], title: string, text: string): Message => ({
    tone: 'warning',
    icon,
    title,
    text,
  });
  if (trouble) {
    const title = fleet ? `Data as of ${format.clock(fleet.asOf)}` : 'No positions to show';
    return warning('cloud-off-outline', title, trouble);
  }
  if (fleet?.feedSilentSince) {
    const title = `AIS feed silent since ${format.clock(fleet.feedSilentSince)}`;
    return warning('access-point-off', title, 'Ships are shown where they were last heard.');
  }
  return fleet?.fleetSize === 0 ? NO_VESSELS : undefined;
}

interface Props {
  fleet?: FleetMarkers;
  failure: unknown;
  noLists: boolean;
}

export function MapNotices({ fleet, failure, noLists }: Props) {
  const { listsOnly } = useMapChoices();
  const refusal = failure && !isUnreachable(failure) ? messageOf(failure) : undefined;
  const trouble = useReachable() ? refusal : 'No connection. The map will catch up by itself.';
  const messages = [freshness(fleet, trouble, useFormat()), listsOnly && noLists && NO_LISTS];
  return messages.map(
    message =>
      message && (
        <Floating key={message.icon} style={styles.notice}>
          <Notice {...message} />
        </Floating>
      ),
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: radius.card } });
