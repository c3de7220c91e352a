import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReachable } from '../hooks/useSession';
import { fixedColours, READING_WIDTH, space, themedStyles, usePalette } from '../styles';
import { Column, Icon, IconButton, type IconName, Inline, Txt } from './common';

export interface HeaderAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface Props {
  title: string;
  subtitle?: string;
  actions?: (HeaderAction | false | undefined)[];
  /** The content fills the screen and does its own scrolling: a PagedList or a map. */
  fill?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

function HeaderBand({
  title,
  subtitle,
  actions = [],
}: Pick<Props, 'title' | 'subtitle' | 'actions'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0].key === key);
  const { white } = fixedColours;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={[styles.band, { paddingTop: useSafeAreaInsets().top }]}>
      <Inline gap="xs" style={[styles.bandRow, isFirst && styles.withoutBack]}>
        {!isFirst && (
          <IconButton label="Back" icon="arrow-left" colour={white} onPress={navigation.goBack} />
        )}
        <Column fill gap="none">
          <Txt
            role="heading"
            variant={isFirst ? 'title' : 'heading'}
            colour={white}
            numberOfLines={2}
          >
            {title}
          </Txt>
          {!!subtitle && (
            <Txt selectable variant="small" colour={white} numberOfLines={2}>
              {subtitle}
            </Txt>
          )}
        </Column>
        {actions.map(
          action => action && <IconButton key={action.label} {...action} colour={white} />,
        )}
      </Inline>
    </View>
  );
}

function OfflineStrip() {
  const styles = useStyles();
  const { ink } = usePalette().tones.warning;
  if (useReachable()) return null;
  return (
    <Inline role="status" style={styles.offline}>
      <Icon name="cloud-off-outline" size={16} colour={ink} />
      <Txt variant="tag" colour={ink} style={styles.offlineText}>
        No connection. Showing what is saved on this device.
      </Txt>
    </Inline>
  );
}

/** The frame of every screen but the map: header band, connection strip and content. */
export function Screen({ fill, footer, children, ...header }: Props) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeaderBand {...header} />
      <OfflineStrip />
      {fill ? (
        <View style={styles.screen}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {!!footer && (
        <View style={styles.footer}>
          <View style={[styles.content, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  band: { backgroundColor: palette.brand },
  bandRow: { minHeight: 76, paddingHorizontal: space.xs, paddingVertical: space.md },
  withoutBack: { paddingLeft: space.gutter },
  offline: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: palette.tones.warning.tint,
  },
  offlineText: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: space.gutter,
    padding: space.gutter,
  },
  footer: { borderTopWidth: 1, borderTopColor: palette.rule },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
