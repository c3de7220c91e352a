import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { mediaPath, type PhotoSize } from '../../../domain/media';
import { useCredentials, useReachable } from '../../hooks/useSession';
import type { PhotoSource } from '../../services/devicePhotos';
import { usePlatform } from '../../services/platform';
import type { NotePhoto } from '../../services/unsentNotes';
import { Icon } from '../common';

interface Props {
  photo: NotePhoto;
  size: PhotoSize;
  fit: 'cover' | 'contain';
}

/** Fills its parent with a photo from the device or, failing that, from the server. */
export function Photo({ photo: { file, key }, size, fit }: Props) {
  const device = usePlatform().photos;
  const { serverUrl, token, teamId } = useCredentials();
  const reachable = useReachable();
  const [source, setSource] = useState<PhotoSource | 'missing'>();
  const path = !file && key && mediaPath(key, size);

  useEffect(() => {
    let wanted = true;
    const found = path
      ? device.showFromServer({ serverUrl, token, teamId }, path)
      : device.showKept(file ?? '');
    void found.catch(() => undefined).then(shown => wanted && setSource(shown ?? 'missing'));
    return () => void (wanted = false);
  }, [device, file, path, serverUrl, token, teamId, reachable]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centred]}>
      {source === 'missing' && size === 'thumbnail' && <Icon name="image-off-outline" />}
      {typeof source === 'object' && (
        <Image
          // Android drops the headers of a source that is not in an array.
          source={source.headers ? [source] : source}
          resizeMode={fit}
          onError={() => setSource('missing')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
