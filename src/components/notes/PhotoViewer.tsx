import { type ReactNode, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mediaPath } from '../../../domain/media';
import { useFailureBanner } from '../../hooks/useBanner';
import { useCredentials, useReachable } from '../../hooks/useSession';
import { usePlatform } from '../../services/platform';
import type { NotePhoto } from '../../services/unsentNotes';
import { fixedColours, space } from '../../styles';
import { IconButton, Inline, Txt } from '../common';
import { Photo } from './Photo';

const ZOOM = 2.5;
const SWIPE_POINTS = 50;
const ink = fixedColours.onNight;

/** Enlarges its content, to be scrolled both ways from the middle. */
function Zoomed({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const middle = (side: number) => (side * (ZOOM - 1)) / 2;
  function centre() {
    down.current?.scrollTo({ y: middle(height), animated: false });
    across.current?.scrollTo({ x: middle(width), animated: false });
  }
  return (
    <ScrollView ref={down} tabIndex={0} onContentSizeChange={centre}>
      <ScrollView ref={across} tabIndex={0} horizontal>
        <View style={{ width: width * ZOOM, height: height * ZOOM }}>{children}</View>
      </ScrollView>
    </ScrollView>
  );
}

function Swiped({ onSwipe, children }: { onSwipe(step: number): void; children: ReactNode }) {
  const startX = useRef(0);
  function release({ nativeEvent }: GestureResponderEvent) {
    const moved = startX.current - nativeEvent.pageX;
    if (Math.abs(moved) > SWIPE_POINTS) onSwipe(Math.sign(moved));
  }
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => void (startX.current = nativeEvent.pageX)}
      onResponderRelease={release}
    >
      {children}
    </View>
  );
}

function SaveButton({ storageKey }: { storageKey: string }) {
  const { files } = usePlatform();
  const credentials = useCredentials();
  const showFailure = useFailureBanner();
  const fileName = `photo-${storageKey.slice(0, 8)}.jpg`;
  const file = { path: mediaPath(storageKey), fileName, mime: 'image/jpeg' };
  return (
    <IconButton
      label="Save photo"
      icon="download"
      colour={ink}
      disabled={!useReachable()}
      onPress={() => files.download(credentials, file).catch(showFailure)}
    />
  );
}

interface Props {
  photos: NotePhoto[];
  first: number;
  onClose(): void;
}

export function PhotoViewer({ photos, first, onClose }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const [chosen, setChosen] = useState(first);
  const [zoomed, setZoomed] = useState(false);
  // A colleague may remove a photo while it is open.
  const index = Math.min(chosen, photos.length - 1);
  const { key } = photos[index];
  const stepper = { colour: ink, disabled: photos.length === 1 };

  function move(step: number) {
    setZoomed(false);
    setChosen((index + step + photos.length) % photos.length);
  }

  // The thumbnail stands in until the full photo has come.
  const picture = (['thumbnail', 'full'] as const).map(size => (
    <Photo key={`${index} ${size}`} photo={photos[index]} size={size} fit="contain" />
  ));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Inline style={styles.bar}>
          <IconButton label="Close" icon="close" colour={ink} onPress={onClose} />
          <View style={styles.fill} />
          {!!key && <SaveButton storageKey={key} />}
          <IconButton
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            colour={ink}
            onPress={() => setZoomed(!zoomed)}
          />
        </Inline>
        {zoomed ? <Zoomed>{picture}</Zoomed> : <Swiped onSwipe={move}>{picture}</Swiped>}
        <Inline gap="lg" style={[styles.bar, styles.steps]}>
          <IconButton {...stepper} label="Previous" icon="chevron-left" onPress={() => move(-1)} />
          <Txt variant="label" colour={ink} aria-live="polite">
            {`Photo ${index + 1} of ${photos.length}`}
          </Txt>
          <IconButton {...stepper} label="Next" icon="chevron-right" onPress={() => move(1)} />
        </Inline>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: fixedColours.night },
  fill: { flex: 1 },
  bar: { padding: space.sm },
  steps: { justifyContent: 'center' },
});
