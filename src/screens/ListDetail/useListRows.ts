import type { List } from '../../../domain/lists';
import { MINUTE } from '../../../domain/time';
import { useRefreshEvery } from '../../hooks/useScreen';
import { useListRowsInfiniteQuery } from '../../store/listRowsApi';

/** Forecasts take the server a moment, so vessels are shown without them until they arrive. */
export function useListRows(list: List, order: { sort?: string; order?: string }) {
  const wanted = { listId: list.id, ...order };
  const whole = useListRowsInfiniteQuery({ ...wanted, forecast: true }, useRefreshEvery(MINUTE));
  const skip = list.type === 'port' || whole.currentData !== undefined;
  const quick = useListRowsInfiniteQuery(wanted, { skip });
  return skip ? whole : quick;
}
