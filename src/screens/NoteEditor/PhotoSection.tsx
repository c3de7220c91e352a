import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_NOTE_PHOTOS } from '../../../domain/notes';
import { Button, Inline, Notice, PermissionPrompt, Section, Txt } from '../../components/common';
import { PhotoGrid } from '../../components/notes/PhotoGrid';
import type { PhotoOrigin } from '../../services/devicePhotos';
import { usePlatform } from '../../services/platform';
import { useWide } from '../../styles';
import { TextOnlyNotice } from './TextOnlyNotice';
import type { DraftPhotos } from './useDraftPhotos';
import { ORIGINS, usePhotoAccess } from './usePhotoAccess';

const WORDS = {
  camera: {
    icon: 'camera-outline',
    label: 'Camera',
    title: 'Use the camera?',
    reason: 'Roadstead uses the camera only for photos that you add to a note for your team.',
  },
  library: {
    icon: 'image-multiple-outline',
    label: 'Library',
    title: 'Use your photos?',
    reason: 'Roadstead reads only the photos that you choose, and removes their location.',
  },
} as const;

export function PhotoSection({
  photos,
  preparing,
  room,
  problem,
  add,
  remove,
  report,
}: DraftPhotos) {
  const device = usePlatform().photos;
  const access = usePhotoAccess();
  const inView = useIsFocused();
  const canDrop = useWide() && !!device.watchDrops;
  const [asking, setAsking] = useState<PhotoOrigin>();
  useEffect(() => (inView ? device.watchDrops?.(add) : undefined), [device, inView, add]);

  async function choose(origin: PhotoOrigin) {
    try {
      await add(await device.choose(origin, room));
    } catch (error) {
      if ((await access.check(origin)) !== 'denied') report(error);
    }
  }

  async function start(origin: PhotoOrigin) {
    const state = await access.check(origin);
    if (state === 'unasked') setAsking(origin);
    if (state === 'granted') await choose(origin);
  }

  async function askAndChoose(origin: PhotoOrigin) {
    setAsking(undefined);
    if ((await access.ask(origin)) === 'granted') await choose(origin);
  }

  const allowed = ORIGINS.filter(origin => !access.denied[origin]);
  const count = <Txt variant="small" quiet>{`${photos.length} of ${MAX_NOTE_PHOTOS}`}</Txt>;
  return (
    <>
      <TextOnlyNotice denied={access.denied} onCheckAgain={() => access.ask('camera')} />
      {allowed.length + photos.length > 0 && (
        <Section title="Photos" action={count}>
          <Inline wrap>
            {allowed.map(origin => (
              <Button
                key={origin}
                kind="secondary"
                icon={WORDS[origin].icon}
                label={WORDS[origin].label}
                disabled={room === 0}
                onPress={() => start(origin)}
                style={styles.source}
              />
            ))}
          </Inline>
          {canDrop && (
            <Txt variant="caption" quiet>
              You can also drop or paste photos anywhere on this page.
            </Txt>
          )}
          <Notice tone="warning" text={problem} />
          <PhotoGrid photos={photos} preparing={preparing} onRemove={remove} />
        </Section>
      )}
      {asking && (
        <PermissionPrompt
          {...WORDS[asking]}
          onContinue={() => askAndChoose(asking)}
          onDecline={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1, flexBasis: 140 } });
