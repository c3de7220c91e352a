import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isUnreachable, messageOf } from '../../services/failure';
import { space, usePalette } from '../../styles';
import { EmptyState } from './EmptyState';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={usePalette().control}
      style={styles.spinner}
    />
  );
}

interface WaitingProps {
  query: QueryState<unknown>;
  /** Begins the sentence "… needs a connection": "Search", "This list". */
  what: string;
}

/** Stands in for data that has not come: loading, no connection or a refusal. */
export function Waiting({ query: { error, isFetching, refetch }, what }: WaitingProps) {
  if (!error || isFetching) return <Spinner />;
  const action = { label: 'Try again', onPress: refetch };
  return isUnreachable(error) ? (
    <EmptyState
      icon="cloud-off-outline"
      title={`${what} needs a connection`}
      text="It will load by itself as soon as the server can be reached."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="Could not load"
      text={messageOf(error)}
      action={action}
    />
  );
}

interface Props<Data> extends WaitingProps {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, what, children }: Props<Data>) {
  return query.currentData === undefined ? (
    <Waiting query={query} what={what} />
  ) : (
    children(query.currentData)
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
