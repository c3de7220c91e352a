import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { NotePhoto } from '../../services/unsentNotes';
import { fixedColours, radius, themedStyles, TOUCH_TARGET, useRoomy } from '../../styles';
import { Icon, Touch } from '../common';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

const HALF_GAP = 3;

interface Props {
  photos: NotePhoto[];
  /** How many more are still being shrunk. */
  preparing?: number;
  onRemove?(photo: NotePhoto): void;
}

export const serverPhotos = (photoKeys: string[]): NotePhoto[] => photoKeys.map(key => ({ key }));

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos, preparing = 0, onRemove }: Props) {
  const styles = useStyles();
  const [opened, setOpened] = useState<number>();
  const cell = [styles.cell, useRoomy() && styles.roomyCell];
  if (photos.length + preparing === 0) return null;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.file ?? `${index} ${photo.key}`} style={cell}>
          <Touch
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpened(index)}
            style={styles.tile}
          >
            <Photo photo={photo} size="thumbnail" fit="cover" />
          </Touch>
          {onRemove && (
            <Touch
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              style={styles.remove}
            >
              <View style={styles.disc}>
                <Icon name="close" size={18} colour={fixedColours.white} />
              </View>
            </Touch>
          )}
        </View>
      ))}
      {Array.from({ length: preparing }, (_, index) => (
        <View key={index} style={cell}>
          <ActivityIndicator aria-label="Preparing a photo" style={styles.tile} />
        </View>
      ))}
      {opened !== undefined && (
        <PhotoViewer photos={photos} first={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '33.33%', padding: HALF_GAP },
  roomyCell: { width: '20%' },
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.rule,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: 4, borderRadius: radius.round, backgroundColor: fixedColours.nightCard },
}));
