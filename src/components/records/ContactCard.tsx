import { Linking, StyleSheet } from 'react-native';
import { type Contact, dialString } from '../../../domain/records';
import { useFailureBanner } from '../../hooks/useBanner';
import { useDeleteContactMutation } from '../../store/subjectWorkApi';
import { space, TOUCH_TARGET, usePalette } from '../../styles';
import { Card, Column, Icon, IconButton, type IconName, Touch, Txt } from '../common';
import { CardActions } from '../notes/CardActions';
import { DeleteButton } from '../notes/DeleteButton';

interface WayProps {
  icon: IconName;
  verb: string;
  text: string;
  url: string;
}

function WayToReach({ icon, verb, text, url }: WayProps) {
  const { link } = usePalette();
  const showFailure = useFailureBanner();
  const open = () =>
    Linking.openURL(url).catch(() => showFailure(new Error('This device has no app for that.')));
  return (
    <Touch role="link" aria-label={`${verb} ${text}`} onPress={open} style={styles.way}>
      <Icon name={icon} size={20} colour={link} />
      <Txt colour={link} style={styles.address}>
        {text}
      </Txt>
    </Touch>
  );
}

export function ContactCard({ contact, onEdit }: { contact: Contact; onEdit?(): void }) {
  const { id, name, role, phone, email } = contact;
  const [deleteContact] = useDeleteContactMutation();
  const person = (
    <Column fill gap="none">
      <Txt selectable variant="row">
        {name}
      </Txt>
      {!!role && (
        <Txt variant="small" quiet>
          {role}
        </Txt>
      )}
    </Column>
  );

  return (
    <Card style={styles.card}>
      <CardActions lead={person}>
        {onEdit && <IconButton label={`Edit ${name}`} icon="pencil-outline" onPress={onEdit} />}
        {onEdit && (
          <DeleteButton
            noun="contact"
            name={name}
            warning={`${name} will be removed for the whole team.`}
            onConfirm={() => deleteContact(id).unwrap()}
          />
        )}
      </CardActions>
      {!!phone && (
        <WayToReach
          icon="phone-outline"
          verb="Call"
          text={phone}
          url={`tel:${dialString(phone)}`}
        />
      )}
      {!!email && (
        <WayToReach icon="email-outline" verb="Write to" text={email} url={`mailto:${email}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.md },
  way: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  address: { flex: 1 },
});
