import { useMemo, useState } from 'react';
import { withTimes } from '../../../domain/map/replay';
import { isoTime } from '../../../domain/time';
import { type VesselDetail, vesselTitle } from '../../../domain/vessels/vessel';
import { EmptyState, Section, Txt, Waiting } from '../../components/common';
import { VesselCalls } from '../../components/ports/VesselCalls';
import { Screen } from '../../components/Screen';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';
import { useTrackQuery } from '../../store/mapApi';
import { useVesselQuery } from '../../store/vesselsApi';
import { type Period, periodOf, periodToParams, weekUpTo } from './period';
import { PeriodChoice } from './PeriodChoice';
import { Replay } from './Replay';

function NoTrack({ lastHeard, onChoose }: { lastHeard?: string; onChoose(period: Period): void }) {
  const format = useFormat();
  if (!lastHeard) {
    return (
      <EmptyState
        icon="map-marker-path"
        title="No track yet"
        text="Her track begins with the first position that is heard from her."
      />
    );
  }
  return (
    <EmptyState
      icon="map-marker-path"
      title="No positions in this period"
      text={`She was last heard on ${format.dateTime(lastHeard)}.`}
      action={{ label: 'Show that week', onPress: () => onChoose(weekUpTo(lastHeard)) }}
    />
  );
}

function VesselHistory({ vessel }: { vessel: VesselDetail }) {
  const navigation = useScreenNavigation<'History'>();
  const { days, from, to } = useScreenParams<'History'>();
  const format = useFormat();
  const exportCsv = useCsvExport();
  const lastHeard = vessel.position?.ts;
  // The period must hold still under a replay while her live position moves on.
  const [opened] = useState({ at: Date.now(), lastHeard });
  const period = periodOf({ days, from, to }, opened.lastHeard, opened.at);
  const choose = (chosen: Period) => navigation.setParams(periodToParams(chosen));

  const times = { from: isoTime(period.from), to: isoTime(period.to) };
  const query = useTrackQuery({ id: vessel.id, ...times });
  const points = query.currentData?.items;
  const track = useMemo(() => withTimes(points ?? []), [points]);
  const exportTrack = () =>
    exportCsv(`/vessels/${vessel.id}/track.csv`, `${vesselTitle(vessel)} track`, times);

  return (
    <Screen
      fill
      title="History"
      subtitle={vesselTitle(vessel)}
      actions={[
        track.length > 0 && { label: 'Export CSV', icon: 'download', onPress: exportTrack },
      ]}
    >
      <Replay
        vessel={vessel}
        track={track}
        aboveCharts={
          <>
            <PeriodChoice period={period} onChange={choose} />
            <Txt variant="small" quiet>
              {`${format.dateTime(period.from)} to ${format.dateTime(period.to)}`}
            </Txt>
            {!points && <Waiting query={query} what="The track" />}
            {points?.length === 0 && <NoTrack lastHeard={lastHeard} onChoose={choose} />}
          </>
        }
        belowCharts={
          <Section title="Port calls">
            <VesselCalls vessel={vessel} />
          </Section>
        }
      />
    </Screen>
  );
}

export function HistoryScreen() {
  const query = useVesselQuery(useScreenParams<'History'>().id);
  if (query.currentData)
    return <VesselHistory key={query.currentData.id} vessel={query.currentData} />;
  return (
    <Screen title="History">
      <Waiting query={query} what="History" />
    </Screen>
  );
}
