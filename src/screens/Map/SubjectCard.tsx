import { StyleSheet } from 'react-native';
import { PortRow } from '../../components/ports/PortRow';
import { VesselRow } from '../../components/vessels/VesselRow';
import { space } from '../../styles';
import { Floating } from './Floating';
import type { LoadedSubject } from './useSubject';

interface Props {
  subject: LoadedSubject;
  onOpen(): void;
}

/** Names the ringed vessel or port where there is no side panel. */
export function SubjectCard({ subject: { vessel, port }, onOpen }: Props) {
  return (
    <Floating style={styles.card}>
      {vessel ? (
        <VesselRow vessel={vessel} onPress={onOpen} />
      ) : (
        port && <PortRow port={port} onPress={onOpen} />
      )}
    </Floating>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xs } });
