import { useState } from 'react';
import { Button, Column, Inline, Notice, Pill, Sheet, Txt } from '../../components/common';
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
  if (camera && library) return 'The camera and your photos are blocked. You can still write.';
  return camera
    ? 'The camera is blocked. You can still write, and add photos from your library.'
    : 'Your photo library is blocked. You can still write, and use the camera.';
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
        <Inline key={step} gap="md">
          <Pill tone="info" label={String(index + 1)} />
          <Column fill>
            <Txt>{step}</Txt>
          </Column>
        </Inline>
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
