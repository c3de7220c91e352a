import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { Keyboard, ScrollView, TextInput, useWindowDimensions } from 'react-native';
import { Icon, IconButton, Inline, Spinner, Txt } from '../../components/common';
import { DISC_SIZE } from '../../components/map/Disc';
import { PortRow } from '../../components/ports/PortRow';
import { VesselRow } from '../../components/vessels/VesselRow';
import { useDebounced } from '../../hooks/useDebounced';
import type { MapSubject } from '../../map/subjects';
import { isUnreachable, messageOf } from '../../services/failure';
import { usePortSearchInfiniteQuery } from '../../store/portsApi';
import { useVesselSearchInfiniteQuery } from '../../store/vesselsApi';
import { space, textStyles, themedStyles, usePalette } from '../../styles';
import { foldName } from '../../../domain/text';
import { Floating } from './Floating';

const LABEL = 'Find a vessel or port';
const [MOST_VESSELS, MOST_PORTS] = [6, 3];

/** Vessels come after the ports whose names begin with the text, and before the looser matches. */
function useMatches(q: string) {
  const vesselQuery = useVesselSearchInfiniteQuery(q ? { q } : skipToken);
  const portQuery = usePortSearchInfiniteQuery(q || skipToken);
  const vessels = vesselQuery.currentData?.pages[0].items.slice(0, MOST_VESSELS);
  const ports = portQuery.currentData?.pages[0].items.slice(0, MOST_PORTS);
  if (!vessels || !ports) return { failure: vesselQuery.error ?? portQuery.error };
  const close = ports.filter(port => foldName(port.name).startsWith(foldName(q)));
  return { matches: [...close, ...vessels, ...ports.filter(port => !close.includes(port))] };
}

export function MapSearch({ onFound }: { onFound(subject: MapSubject): void }) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * 0.45;
  const [text, setText] = useState('');
  const [focused, setFocused] = useState(false);
  const typed = text.trim();
  const q = useDebounced(typed);
  const { matches, failure } = useMatches(q);

  function pick(match: { id: string } | { locode: string }) {
    setText('');
    Keyboard.dismiss();
    onFound('locode' in match ? { port: match.locode } : { vessel: match.id });
  }

  const problem = isUnreachable(failure)
    ? 'Search needs a connection.'
    : failure && messageOf(failure);
  const remark = matches?.length === 0 ? 'Nothing found. Try an IMO, MMSI or locode.' : problem;

  return (
    <Floating style={focused && styles.focused}>
      <Inline style={styles.field}>
        <Icon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={LABEL}
          placeholder={LABEL}
          placeholderTextColor={usePalette().quiet}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          onChangeText={setText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={() => q === typed && matches?.[0] && pick(matches[0])}
          style={styles.input}
        />
        {!!text && <IconButton label="Clear" icon="close" onPress={() => setText('')} />}
      </Inline>
      {!!typed && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight }}
          contentContainerStyle={styles.matches}
        >
          {matches?.map(match =>
            'locode' in match ? (
              <PortRow key={match.locode} port={match} onPress={() => pick(match)} />
            ) : (
              <VesselRow key={match.id} vessel={match} onPress={() => pick(match)} />
            ),
          )}
          {!matches && !failure && <Spinner />}
          {!!remark && (
            <Txt role="status" variant="small" quiet style={styles.remark}>
              {remark}
            </Txt>
          )}
        </ScrollView>
      )}
    </Floating>
  );
}

const useStyles = themedStyles(palette => ({
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: palette.link },
  field: { paddingLeft: space.md, paddingRight: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: DISC_SIZE,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  matches: { gap: space.xs, padding: space.sm, paddingTop: 0 },
  remark: { padding: space.sm },
}));
