import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button, Sheet } from '../src/components/common';
import { PHOTO_EDGE, type PhotoAccess } from '../src/services/devicePhotos';
import { radius } from '../src/styles';
import { chooseFiles } from './chooseFiles';

/** A phone's browser hands over to the camera app. A computer's needs a viewfinder from us. */
async function usesWebcam(): Promise<boolean> {
  if ('capture' in HTMLInputElement.prototype) return false;
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(device => device.kind === 'videoinput');
}

async function withWebcam<Result>(work: (stream: MediaStream) => Promise<Result>) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: PHOTO_EDGE } },
  });
  return work(stream).finally(() => stream.getTracks().forEach(track => track.stop()));
}

export async function cameraAccess(): Promise<PhotoAccess> {
  const status = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  // Without HTTPS every browser answers "denied", though the camera app still works.
  if (status?.state === 'denied' && isSecureContext) return 'denied';
  return status?.state === 'prompt' && (await usesWebcam()) ? 'unasked' : 'granted';
}

export const askForCamera = (): Promise<PhotoAccess> =>
  withWebcam<PhotoAccess>(async () => 'granted').catch((error: Error) =>
    error.name === 'NotAllowedError' ? 'denied' : 'granted',
  );

interface Props {
  stream: MediaStream;
  onDone(frames: ImageBitmap[]): void;
}

function Viewfinder({ stream, onDone }: Props) {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [live, setLive] = useState(false);
  useEffect(() => {
    if (video) video.srcObject = stream;
  }, [video, stream]);

  const shoot = async () => onDone(video ? [await createImageBitmap(video)] : []);
  return (
    <Sheet
      title="Camera"
      onClose={() => onDone([])}
      footer={<Button icon="camera" label="Take photo" disabled={!live} onPress={shoot} />}
    >
      <video
        ref={setVideo}
        autoPlay
        muted
        playsInline
        onPlaying={() => setLive(true)}
        style={{ width: '100%', borderRadius: radius.card }}
      />
    </Sheet>
  );
}

function showViewfinder(stream: MediaStream): Promise<ImageBitmap[]> {
  const root = createRoot(document.createElement('div'));
  return new Promise<ImageBitmap[]>(resolve =>
    root.render(
      <SafeAreaProvider>
        <Viewfinder stream={stream} onDone={resolve} />
      </SafeAreaProvider>,
    ),
  ).finally(() => root.unmount());
}

export async function takePhoto(): Promise<ImageBitmapSource[]> {
  return (await usesWebcam())
    ? withWebcam(showViewfinder)
    : chooseFiles({ accept: 'image/*', capture: 'environment' });
}
