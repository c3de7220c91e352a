import { type ReactNode, useMemo } from 'react';
import type { NamedSubject } from '../../../domain/subjects';
import { SECOND } from '../../../domain/time';
import { type VesselDetail, vesselIdentity, vesselTitle } from '../../../domain/vessels/vessel';
import { TabChips, Waiting } from '../../components/common';
import { TeamPerformanceCard } from '../../components/costs/TeamPerformanceCard';
import { SubjectFields } from '../../components/fields/SubjectFields';
import { SubjectNotes } from '../../components/notes/SubjectNotes';
import { VesselCalls } from '../../components/ports/VesselCalls';
import { SubjectContacts } from '../../components/records/SubjectContacts';
import { SubjectDocuments } from '../../components/records/SubjectDocuments';
import { type HeaderAction, Screen } from '../../components/Screen';
import { SubjectTasks } from '../../components/tasks/SubjectTasks';
import { VoyageCard } from '../../components/voyage/VoyageCard';
import { useRememberSubject } from '../../hooks/useRememberSubject';
import { useRefreshEvery, useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { useVesselQuery } from '../../store/vesselsApi';
import { useWide } from '../../styles';
import { AtAGlance } from './AtAGlance';
import { LiveCard } from './LiveCard';
import { ParticularsCard } from './ParticularsCard';
import { VesselActions } from './VesselActions';

const REFRESH_MS = 5 * SECOND;

interface PanelProps {
  vessel: VesselDetail;
  subject: NamedSubject;
}

function Overview({ vessel, subject }: PanelProps) {
  return (
    <>
      <LiveCard vessel={vessel} />
      <VoyageCard vessel={vessel} />
      <SubjectFields subject={subject} />
      <ParticularsCard vessel={vessel} />
      <TeamPerformanceCard vessel={vessel} />
    </>
  );
}

const TABS: { value: string; label: string; Panel(props: PanelProps): ReactNode }[] = [
  { value: 'overview', label: 'Overview', Panel: Overview },
  { value: 'notes', label: 'Notes and photos', Panel: SubjectNotes },
  { value: 'tasks', label: 'Tasks', Panel: SubjectTasks },
  { value: 'calls', label: 'Port calls', Panel: VesselCalls },
  { value: 'documents', label: 'Documents', Panel: SubjectDocuments },
  { value: 'contacts', label: 'Contacts', Panel: SubjectContacts },
];

function OpenVessel({ vessel }: { vessel: VesselDetail }) {
  const navigation = useScreenNavigation<'Vessel'>();
  const params = useScreenParams<'Vessel'>();
  const { value: tab, Panel } = TABS.find(({ value }) => value === params.tab) ?? TABS[0];
  const title = vesselTitle(vessel);
  const subject = useMemo(
    (): NamedSubject => ({ subjectType: 'vessel', subjectId: vessel.id, subjectName: title }),
    [vessel.id, title],
  );
  useRememberSubject(subject);
  const showOnMap = useShowOnMap();
  // At desktop width the map is already beside her.
  const mapAction: HeaderAction | false = !useWide() &&
    vessel.position !== null && {
      label: 'Show on map',
      icon: 'map-marker-outline',
      onPress: () => showOnMap({ vessel: vessel.id }),
    };

  return (
    <Screen title={title} subtitle={vesselIdentity(vessel)} actions={[mapAction]}>
      <AtAGlance vessel={vessel} />
      <VesselActions subject={subject} />
      <TabChips
        label="Vessel"
        choices={TABS}
        value={tab}
        onChange={chosen => navigation.setParams({ tab: chosen })}
      />
      <Panel vessel={vessel} subject={subject} />
    </Screen>
  );
}

export function VesselScreen() {
  const query = useVesselQuery(useScreenParams<'Vessel'>().id, useRefreshEvery(REFRESH_MS));
  const vessel = query.currentData;
  if (vessel) return <OpenVessel key={vessel.id} vessel={vessel} />;
  return (
    <Screen title="Vessel">
      <Waiting query={query} what="This vessel" />
    </Screen>
  );
}
