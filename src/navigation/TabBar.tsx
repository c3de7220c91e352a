import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Emblem, Icon, Touch, Txt } from '../components/common';
import { useUnreadAlerts } from '../hooks/useUnreadAlerts';
import { fixedColours, radius, space, themedStyles, usePalette, useWide } from '../styles';
import { type Tab, TABS } from './tabs';

interface ItemProps {
  tab: Tab;
  active: boolean;
  unread: number;
  onPress(): void;
}

function TabItem({ tab, active, unread, onPress }: ItemProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touch
      role="tab"
      aria-selected={active}
      aria-label={unread ? `${tab.home}, ${unread} unread` : tab.home}
      onPress={onPress}
      style={[styles.item, useWide() ? styles.railItem : styles.barItem]}
    >
      <View style={[styles.disc, active && styles.activeDisc]}>
        <Icon
          name={active ? tab.activeIcon : tab.icon}
          size={22}
          colour={active ? fixedColours.night : palette.quiet}
        />
        {unread > 0 && <View style={styles.dot} />}
      </View>
      <Txt variant={active ? 'tag' : 'caption'} quiet={!active} maxFontSizeMultiplier={1.3}>
        {tab.home}
      </Txt>
    </Touch>
  );
}

/** Along the bottom on a phone, and a rail at the left on a desktop. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const wide = useWide();
  const unread = useUnreadAlerts();

  function press(index: number) {
    const { key, name } = state.routes[index];
    // The stack answers a press on its own tab by going back to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[wide ? styles.rail : styles.bar, { paddingBottom: insets.bottom }]}
    >
      {wide && (
        <View style={[styles.brand, { paddingTop: insets.top, height: 76 + insets.top }]}>
          <Emblem size={56} />
        </View>
      )}
      <View role="tablist" aria-label="Main" style={wide ? styles.railTabs : styles.barTabs}>
        {TABS.map((tab, index) => (
          <TabItem
            key={tab.home}
            tab={tab}
            active={index === state.index}
            unread={tab.home === 'Alerts' ? unread : 0}
            onPress={() => press(index)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.rule, backgroundColor: palette.card },
  barTabs: { minHeight: 59, flexDirection: 'row' },
  barItem: { flex: 1 },
  rail: { width: 84, backgroundColor: palette.card },
  railTabs: { flex: 1, paddingTop: space.sm, borderRightWidth: 1, borderRightColor: palette.rule },
  railItem: { paddingVertical: space.md },
  brand: { alignItems: 'center', justifyContent: 'center', backgroundColor: fixedColours.night },
  item: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  disc: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
  activeDisc: { backgroundColor: fixedColours.sky },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radius.round,
    backgroundColor: fixedColours.danger,
  },
}));
