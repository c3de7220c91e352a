import type { PortDetail } from '../../../domain/ports/port';
import { Notice } from '../../components/common';
import { useScreenNavigation } from '../../hooks/useScreen';

/** Leads from a terminal to the port that it belongs to. */
export function ParentNotice({ port: { parent }, text }: { port: PortDetail; text: string }) {
  const navigation = useScreenNavigation();
  if (!parent) return null;
  const onPress = () => navigation.push('Port', { locode: parent.locode });
  return (
    <Notice
      title={`Part of ${parent.name}`}
      text={text}
      action={{ label: `Open ${parent.name}`, onPress }}
    />
  );
}
