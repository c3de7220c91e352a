import { useState } from 'react';
import { type Vessel, vesselTitle } from '../../../domain/vessels/vessel';
import { Button } from '../../components/common';
import { useFailureBanner } from '../../hooks/useBanner';
import { useQueueNote } from '../../hooks/useQueueNote';
import { useScreenNavigation } from '../../hooks/useScreen';

export function SaveToNote({ vessel, text }: { vessel: Vessel; text: string }) {
  const { navigate } = useScreenNavigation();
  const queueNote = useQueueNote();
  const showFailure = useFailureBanner();
  const [savedText, setSavedText] = useState<string>();

  function save() {
    setSavedText(text);
    const subjectName = vesselTitle(vessel);
    queueNote({ subjectType: 'vessel', subjectId: vessel.id, subjectName }, text).catch(error => {
      setSavedText(undefined);
      showFailure(error);
    });
  }

  return savedText === text ? (
    <Button
      kind="secondary"
      icon="check"
      label="Saved. Open her notes"
      onPress={() => navigate('Vessel', { id: vessel.id, tab: 'notes' })}
    />
  ) : (
    <Button icon="note-plus-outline" label="Save to a vessel note" onPress={save} />
  );
}
