import { useState } from 'react';
import type { NamedSubject } from '../../../domain/subjects';
import { ActionTiles } from '../../components/ActionTiles';
import { AddToListSheet } from '../../components/lists/AddToListSheet';
import type { HeaderAction } from '../../components/Screen';
import { useScreenNavigation } from '../../hooks/useScreen';

export function VesselActions({ subject }: { subject: NamedSubject }) {
  const { navigate } = useScreenNavigation();
  const [listing, setListing] = useState(false);
  const vesselId = subject.subjectId;

  const actions: HeaderAction[] = [
    { label: 'Add to list', icon: 'playlist-plus', onPress: () => setListing(true) },
    {
      label: 'Create alert',
      icon: 'bell-plus-outline',
      onPress: () => navigate('RuleEditor', { vesselId }),
    },
    {
      label: 'Route to port',
      icon: 'map-marker-path',
      onPress: () => navigate('Route', { vesselId }),
    },
    {
      label: 'History track',
      icon: 'history',
      onPress: () => navigate('History', { id: vesselId }),
    },
  ];

  return (
    <>
      <ActionTiles actions={actions} />
      {listing && <AddToListSheet subject={subject} onClose={() => setListing(false)} />}
    </>
  );
}
