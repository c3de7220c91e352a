import { formatLatLon } from '../../../domain/format';
import type { PortArea, PortDetail } from '../../../domain/ports/port';
import type { NamedSubject } from '../../../domain/subjects';
import { Card, DetailRow, Pill, Row, Section } from '../../components/common';
import { SubjectFields } from '../../components/fields/SubjectFields';
import { describeTrades } from '../../components/ports/PortRow';
import { useScreenNavigation } from '../../hooks/useScreen';
import type { Tone } from '../../styles';
import { ParentNotice } from './ParentNotice';

const KINDS: Record<PortArea['kind'], string> = {
  berth: 'Berths',
  anchorage: 'Anchorage',
  mixed: 'Berths and anchorages',
};

const SOURCES: Record<PortArea['source'], { label: string; tone: Tone }> = {
  imported: { label: 'Imported', tone: 'good' },
  learned: { label: 'Learned from traffic', tone: 'info' },
  approximate: { label: 'Approximate', tone: 'warning' },
};

export function DetailsTab({ port, subject }: { port: PortDetail; subject: NamedSubject }) {
  const navigation = useScreenNavigation();
  const { aliasNames, aliasCodes, terminals } = port;
  return (
    <>
      <ParentNotice port={port} text="Its calls count for that port's traffic and alerts." />
      <Card>
        <DetailRow label="Position" value={formatLatLon(port)} />
        <DetailRow label="Time zone" value={port.timeZone.replace(/_/g, ' ')} />
        <DetailRow label="Main trades" value={describeTrades(port)} />
        {aliasNames.length > 0 && <DetailRow label="Also found as" value={aliasNames.join(', ')} />}
        {aliasCodes.length > 0 && <DetailRow label="Other codes" value={aliasCodes.join(', ')} />}
      </Card>
      <SubjectFields subject={subject} />
      {terminals.length > 0 && (
        <Section title="Terminals">
          {terminals.map(({ locode, name }) => (
            <Row
              key={locode}
              title={name}
              caption={locode}
              onPress={() => navigation.push('Port', { locode })}
            />
          ))}
        </Section>
      )}
      <Section title="Areas in which calls count">
        {port.areas.map(({ name, kind, source }, place) => (
          <Row
            key={place}
            title={name ?? KINDS[kind]}
            caption={name ? KINDS[kind] : undefined}
            detail={<Pill {...SOURCES[source]} />}
          />
        ))}
      </Section>
    </>
  );
}
