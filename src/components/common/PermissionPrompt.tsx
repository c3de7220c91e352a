import { Modal, StyleSheet, View } from 'react-native';
import { fixedColours, radius, space, TOUCH_TARGET } from '../../styles';
import { Button } from './Button';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  reason: string;
  onContinue(): void;
  onDecline(): void;
}

/** Gives the reason for a permission, just before the system asks for it. */
export function PermissionPrompt({ icon, title, reason, onContinue, onDecline }: Props) {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDecline}>
      <View style={styles.scrim}>
        <Column style={styles.dialog}>
          <Column style={styles.words}>
            <Icon name={icon} size={40} colour={fixedColours.sky} />
            <Txt
              role="heading"
              variant="heading"
              colour={fixedColours.onNight}
              style={styles.centred}
            >
              {title}
            </Txt>
            <Txt variant="small" colour={fixedColours.quietOnNight} style={styles.centred}>
              {reason}
            </Txt>
          </Column>
          <Button label="Continue" onPress={onContinue} />
          <Touch onPress={onDecline} style={styles.decline}>
            <Txt variant="row" colour={fixedColours.quietOnNight}>
              Not now
            </Txt>
          </Touch>
        </Column>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: fixedColours.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    padding: space.lg,
    paddingBottom: space.md,
    borderWidth: 1,
    borderColor: fixedColours.nightRule,
    borderRadius: radius.dialog,
    backgroundColor: fixedColours.night,
  },
  words: { alignItems: 'center', paddingBottom: space.sm },
  centred: { textAlign: 'center' },
  decline: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
