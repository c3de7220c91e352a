import { useState } from 'react';
import type { NamedSubject } from '../../../domain/subjects';
import { vesselTitle } from '../../../domain/vessels/vessel';
import { useReachable } from '../../hooks/useSession';
import { Column, Notice, Row, SearchField, Sheet } from '../common';
import { PortPickerSheet } from '../ports/PortPickerSheet';
import { VesselPickerSheet } from '../vessels/VesselPickerSheet';
import { SavedSubjects } from './SavedSubjects';

interface Props {
  onPick(subject: NamedSubject): void;
  onClose(): void;
}

/** Searches the server for a vessel or for a port. */
export function SubjectSearch({ type, onPick, onClose }: Props & { type: 'vessel' | 'port' }) {
  const sheet = { title: `Choose a ${type}`, onClose };
  function pick(subjectId: string, subjectName: string) {
    onClose();
    onPick({ subjectType: type, subjectId, subjectName });
  }
  return type === 'vessel' ? (
    <VesselPickerSheet {...sheet} onPick={vessel => pick(vessel.id, vesselTitle(vessel))} />
  ) : (
    <PortPickerSheet {...sheet} onPick={port => pick(port.locode, port.name)} />
  );
}

/** Asks which vessel or port something is about. With no connection it offers the saved ones. */
export function SubjectChooser({ title, onPick, onClose }: Props & { title: string }) {
  const reachable = useReachable();
  const [searching, setSearching] = useState<'vessel' | 'port'>();
  const [text, setText] = useState('');
  function pick(subject: NamedSubject) {
    onClose();
    onPick(subject);
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      {reachable ? (
        <Column gap="sm">
          <Row icon="magnify" title="Find a vessel" onPress={() => setSearching('vessel')} />
          <Row icon="magnify" title="Find a port" onPress={() => setSearching('port')} />
        </Column>
      ) : (
        <>
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            text="With no connection, choose from your assigned, recent and listed vessels and ports."
          />
          <SearchField label="Filter by name" value={text} onChangeText={setText} />
        </>
      )}
      <SavedSubjects text={reachable ? '' : text} onPick={pick} />
      {searching && (
        <SubjectSearch type={searching} onPick={pick} onClose={() => setSearching(undefined)} />
      )}
    </Sheet>
  );
}
