import { StyleSheet } from 'react-native';
import { Column, Emblem, Wordmark } from '../../components/common';
import { fixedColours } from '../../styles';

/** The splash, shown only while the stored sign-in is read. */
export function Launch() {
  return (
    <Column fill gap="gutter" style={styles.page}>
      <Emblem size={160} />
      <Wordmark />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: fixedColours.night },
});
