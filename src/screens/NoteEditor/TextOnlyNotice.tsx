import { useState } from 'react';
import { Button, Notice, Sheet, Txt } from '../../components/common';
import { useFailureBanner } from '../../hooks/useBanner';
import type { PhotoAccess, PhotoOrigin } from '../../services/devicePhotos';
import { usePlatform } from '../../services/platform';

const BROWSER_STEPS = [
  'Select the icon to the left of this page’s address.',
  'Open the site’s settings or permissions.',
  'Set Camera to Allow, then come back here.',
];

interface Props {
  denied: Record<PhotoOrigin, boolean>;
  onCheckAgain(): Promise<PhotoAccess>;
}

function explain({ camera, library }: Props['denied']): string {
  if (camera && library) return 'Roadstead may not use the camera or your photos.';
  return camera
    ? 'Roadstead may not use the camera. You can still write, and add photos from your library.'
    : 'Roadstead may not use your photo library. You can still write, and use the camera.';
}

function BrowserHelp({ onCheckAgain, onClose }: Pick<Props, 'onCheckAgain'> & { onClose(): void }) {
  const [stillDenied, setStillDenied] = useState(false);
  const check = async () =>
    (await onCheckAgain()) === 'denied' ? setStillDenied(true) : onClose();
  return (
    <Sheet
      title="Allow the camera in your browser"
      onClose={onClose}
      footer={<Button label="Check again" onPress={check} />}
    >
      {BROWSER_STEPS.map((step, index) => (
        <Txt key={step}>{`${index + 1}.  ${step}`}</Txt>
      ))}
      {stillDenied && <Notice tone="error" text="The browser still blocks the camera." />}
    </Sheet>
  );
}

/** A page cannot open its browser's settings, so there the link gives the steps and asks anew. */
export function TextOnlyNotice({ denied, onCheckAgain }: Props) {
  const { openSettings } = usePlatform().photos;
  const showFailure = useFailureBanner();
  const [helping, setHelping] = useState(false);
  if (!denied.camera && !denied.library) return null;

  const onPress = () => (openSettings ? openSettings().catch(showFailure) : setHelping(true));
  return (
    <>
      <Notice
        tone="warning"
        icon="camera-off-outline"
        title="Text-only mode"
        text={explain(denied)}
        action={{ label: 'Open settings', onPress }}
      />
      {helping && <BrowserHelp onCheckAgain={onCheckAgain} onClose={() => setHelping(false)} />}
    </>
  );
}
