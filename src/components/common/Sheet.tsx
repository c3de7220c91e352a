import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fixedColours, InSidePanel, radius, space, themedStyles, useWide } from '../../styles';
import { IconButton } from './Button';
import { Column, Inline } from './Flex';
import { Txt } from './Txt';

interface Props {
  title: string;
  onClose(): void;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  /** Keeps one height while the content changes, as search results do. */
  tall?: boolean;
  /** Holds typed text, so a stray tap outside does not close it. */
  dirty?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered: from the bottom on a phone, centred on a desktop. */
export function Sheet({ title, onClose, footer, tall, dirty, children }: Props) {
  const styles = useStyles();
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: top }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !dirty}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.dialog,
            tall && styles.tall,
            { paddingBottom: bottom },
          ]}
        >
          <Inline style={styles.head}>
            <Txt
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Txt>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Inline>
          <InSidePanel value>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </InSidePanel>
          {!!footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: fixedColours.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '92%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: palette.dark ? 1 : 0,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
  dialog: {
    width: 520,
    borderRadius: radius.dialog,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  tall: { height: '80%' },
  head: { paddingLeft: space.gutter, paddingRight: space.sm, paddingTop: space.md },
  title: { flex: 1 },
  content: { gap: space.gutter, padding: space.gutter, paddingTop: space.sm },
  footer: { padding: space.gutter, borderTopWidth: 1, borderTopColor: palette.rule },
}));
