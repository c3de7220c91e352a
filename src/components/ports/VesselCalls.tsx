import { useMemo } from 'react';
import { groupBy } from '../../../domain/groupBy';
import type { PortCall } from '../../../domain/ports/calls';
import {
  AREA_LABELS,
  departureTime,
  describeArrival,
  describeStay,
} from '../../../domain/ports/callWords';
import { SECOND } from '../../../domain/time';
import type { VesselDetail } from '../../../domain/vessels/vessel';
import { useRefreshEvery, useScreenNavigation } from '../../hooks/useScreen';
import { usePortCallsInfiniteQuery } from '../../store/portsApi';
import { space, themedStyles, TOUCH_TARGET, usePalette } from '../../styles';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  Inline,
  Pill,
  ShowMore,
  Touch,
  Txt,
  useItems,
  Waiting,
} from '../common';

function CallLines({ call, vessel }: { call: PortCall; vessel: VesselDetail }) {
  const styles = useStyles();
  const left = departureTime(call);
  const stillThere = vessel.position?.stale ? 'No departure heard' : 'Still there';
  return (
    <Inline gap="md" style={styles.call}>
      <Icon name={call.area === 'berth' ? 'pier-crane' : 'anchor'} size={20} />
      <Column fill gap="none">
        <Inline>
          <Txt variant="label" style={styles.fill}>
            {[AREA_LABELS[call.area], call.terminalName].filter(Boolean).join(' · ')}
          </Txt>
          <Pill
            tone={left ? 'neutral' : 'good'}
            label={describeStay(call, vessel.position?.ts ?? call.arrivedAt)}
          />
        </Inline>
        <Txt variant="small" quiet>
          {describeArrival(call)}
        </Txt>
        <Txt variant="small" quiet>
          {left ? `Left ${left}` : stillThere}
        </Txt>
      </Column>
    </Inline>
  );
}

function VisitCard({ calls, vessel }: { calls: PortCall[]; vessel: VesselDetail }) {
  const styles = useStyles();
  const navigation = useScreenNavigation();
  const { locode, portName, visitAt } = calls[0];
  return (
    <Card style={styles.visit}>
      <Inline>
        <Touch role="link" onPress={() => navigation.push('Port', { locode })} style={styles.port}>
          <Txt variant="row" colour={usePalette().link}>
            {portName}
          </Txt>
          <Txt variant="caption" quiet>
            {locode}
          </Txt>
        </Touch>
        <Button
          kind="plain"
          icon="file-document-outline"
          label="Report"
          aria-label={`Report of the visit to ${portName}`}
          onPress={() => navigation.navigate('CallReport', { id: vessel.id, visitAt })}
          style={styles.report}
        />
      </Inline>
      {calls.map(call => (
        <CallLines key={call.arrivedAt} call={call} vessel={vessel} />
      ))}
    </Card>
  );
}

/** Her visits, newest first, each with its calls in the order made. */
export function VesselCalls({ vessel }: { vessel: VesselDetail }) {
  const query = usePortCallsInfiniteQuery(vessel.id, useRefreshEvery(30 * SECOND));
  const calls = useItems(query);
  const visits = useMemo(() => [...groupBy(calls, call => call.visitAt)], [calls]);
  if (!query.currentData) return <Waiting query={query} what="Her port history" />;
  if (visits.length === 0) {
    return (
      <EmptyState
        icon="anchor"
        title="No port calls yet"
        text="They appear once she is heard stopping in a port. Create an alert to be told when."
      />
    );
  }
  return (
    <Column gap="sm">
      {visits.map(([visitAt, own]) => (
        <VisitCard key={visitAt} calls={[...own].reverse()} vessel={vessel} />
      ))}
      <ShowMore query={query} />
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  visit: { paddingTop: space.sm },
  port: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  report: { marginRight: -space.gutter },
  call: {
    alignItems: 'flex-start',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  fill: { flex: 1 },
}));
