import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { SupportMessage } from '../../../domain/support';
import { EmptyState, Loaded, Notice, ShowMore, Txt, useItems } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useSession';
import { useSupportThreadInfiniteQuery } from '../../store/supportApi';
import { radius, READING_WIDTH, space, themedStyles, usePalette } from '../../styles';
import { Composer } from './Composer';

function Bubble({ message: { agentName, text, createdAt } }: { message: SupportMessage }) {
  const styles = useStyles();
  const { onBrand } = usePalette();
  const ink = agentName === null ? onBrand : undefined;
  return (
    <View style={[styles.bubble, agentName === null && styles.mine]}>
      <Txt selectable colour={ink}>
        {text}
      </Txt>
      <Txt variant="caption" quiet colour={ink}>
        {agentName ?? 'You'} · {useFormat().clock(createdAt)}
      </Txt>
    </View>
  );
}

export function SupportScreen() {
  const styles = useStyles();
  const thread = useSupportThreadInfiniteQuery();
  const newestFirst = useItems(thread);
  const hasDesk = thread.currentData?.pages[0].deskConfigured;
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<string>(undefined);

  // To each new message, but not when older ones are loaded above.
  function followNewest() {
    if (scrolledTo.current !== newestFirst[0]?.id)
      scroller.current?.scrollToEnd({ animated: false });
    scrolledTo.current = newestFirst[0]?.id;
  }

  return (
    <Screen
      fill
      title="Support chat"
      subtitle="Only you and the desk see this"
      footer={hasDesk && <Composer />}
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        contentContainerStyle={styles.thread}
        onContentSizeChange={followNewest}
      >
        <Loaded query={thread} what="Support chat">
          {() => (
            <>
              <ShowMore query={thread} />
              {newestFirst.map(message => <Bubble key={message.id} message={message} />).reverse()}
              {hasDesk && newestFirst.length === 0 && (
                <EmptyState
                  icon="lifebuoy"
                  title="How can we help?"
                  text="Write below. A person at the support desk will answer here."
                />
              )}
              {!hasDesk && (
                <Notice
                  title="No support desk is set up"
                  text="Nobody would read a message sent here. Ask whoever runs your Roadstead server."
                />
              )}
            </>
          )}
        </Loaded>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(palette => ({
  thread: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.map,
    backgroundColor: palette.card,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: palette.brand },
}));
