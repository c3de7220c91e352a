import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Confirm } from './common';

/** Asks before its screen is left, for as long as it is rendered. */
export function DiscardGuard({ what }: { what: string }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Confirm
      title="Discard your changes?"
      text={`${what} has not been saved.`}
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
