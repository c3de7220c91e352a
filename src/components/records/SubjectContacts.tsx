import { useState } from 'react';
import type { Contact } from '../../../domain/records';
import type { NamedSubject } from '../../../domain/subjects';
import { useWorkspace } from '../../hooks/useSession';
import { useContactsInfiniteQuery } from '../../store/subjectWorkApi';
import { PanelList } from '../notes/PanelList';
import { ContactCard } from './ContactCard';
import { ContactSheet } from './ContactSheet';

export function SubjectContacts({ subject }: { subject: NamedSubject }) {
  const { isAdmin } = useWorkspace();
  const query = useContactsInfiniteQuery(subject);
  const [editing, setEditing] = useState<{ contact?: Contact }>();
  const text = isAdmin
    ? 'Add the people your team calls here, such as the agent or the master.'
    : 'A team admin can add the people to call here.';

  return (
    <>
      <PanelList
        query={query}
        what="The contact list"
        create={isAdmin ? { label: 'Add contact', onPress: () => setEditing({}) } : undefined}
        empty={{ icon: 'card-account-phone-outline', title: 'No contacts yet', text }}
        renderItem={contact => (
          <ContactCard
            contact={contact}
            onEdit={isAdmin ? () => setEditing({ contact }) : undefined}
          />
        )}
      />
      {editing && (
        <ContactSheet subject={subject} {...editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
