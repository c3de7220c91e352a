import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../../domain/time';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { bannerDismissed } from '../store/banner';
import { fixedColours, floatShadow, radius, space, useWide } from '../styles';
import { Column, Icon, IconButton, Inline, Touch, Txt } from './common';

const SHOWN_FOR_MS = 7 * SECOND;

/** Shows the latest banner above every screen. */
export function BannerHost() {
  const banner = useAppSelector(state => state.banner.shown);
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  const wide = useWide();
  const { top } = useSafeAreaInsets();
  const dismiss = () => dispatch(bannerDismissed());

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => dispatch(bannerDismissed()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [banner, dispatch]);

  if (!banner) return null;
  const open = () => {
    dismiss();
    if (banner.path) linkTo(banner.path);
  };
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.place, wide ? styles.corner : { left: space.md, top: top + 84 }]}
    >
      <Inline gap="none" style={styles.banner}>
        <Touch onPress={open} style={styles.body}>
          <Icon name={banner.icon ?? 'check-circle-outline'} colour={fixedColours.paleSky} />
          <Column fill gap="none">
            <Txt variant="label" colour={fixedColours.onNight} numberOfLines={2}>
              {banner.title}
            </Txt>
            {!!banner.text && (
              <Txt variant="small" colour={fixedColours.quietOnNight} numberOfLines={3}>
                {banner.text}
              </Txt>
            )}
          </Column>
        </Touch>
        <IconButton
          label="Dismiss"
          icon="close"
          colour={fixedColours.quietOnNight}
          onPress={dismiss}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', right: space.md },
  corner: { width: 400, right: space.lg, bottom: space.lg },
  banner: {
    ...floatShadow,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: fixedColours.nightRule,
    borderRadius: radius.map,
    backgroundColor: fixedColours.night,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
