import { Column, Row, Sheet } from '../../components/common';
import type { HeaderAction } from '../../components/Screen';

interface Props {
  title: string;
  actions: HeaderAction[];
  onClose(): void;
}

export function ActionsSheet({ title, actions, onClose }: Props) {
  function runAction(action: HeaderAction) {
    onClose();
    action.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="sm">
        {actions.map(action => (
          <Row
            key={action.label}
            icon={action.icon}
            title={action.label}
            onPress={() => runAction(action)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
