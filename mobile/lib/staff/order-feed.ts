import { hasEnded, type Order, type StatusMessage } from '@chicken-mutton/core';
import { queryOptions, replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLive, useRefetchTimer } from '@/lib/live/hooks';
import { queryClient } from '@/lib/query-client';
import { accountToken, useSession } from '@/store/session';
import { coalesce, pause } from './coalesce';
import { withNews, type OrderNews } from './order-news';

const REST_BETWEEN_FETCHES_MS = 500;

interface FeedRules<Data> {
  name: string;
  /** Keeps the list on the device, to be read offline after a restart. */
  persist?: boolean;
  fetch(): Promise<Data>;
  /** Whether an event leaves something untold. `held` is the order as it stood before the event. */
  needsFetch(message: StatusMessage, held: Order | undefined): boolean;
  /** An open order, as last seen, was cancelled or has dropped off the list without a word. */
  onLost(order: Order): void;
}

export interface OrderFeed<Data> {
  current(): Data | undefined;
  tell(news: OrderNews): void;
  refresh(): void;
  useData(): UseQueryResult<Data>;
  /** Keeps the list current while mounted. */
  useSync(): void;
}

/** A console's list of orders. One that has ended stays in it until the next fetch, for screens to leave out. */
export function createOrderFeed<Data extends { orders: Order[] }>(rules: FeedRules<Data>): OrderFeed<Data> {
  const queryKey = [rules.name];
  const current = (): Data | undefined => queryClient.getQueryData<Data>(queryKey);
  /** For each fetch under way, the news that its reply may be too old to contain. */
  const backlogs = new Set<OrderNews[]>();

  function reportLosses(after: Order[]): void {
    const statuses = new Map(after.map(({ id, status }) => [id, status]));
    for (const order of current()?.orders ?? []) {
      const status = statuses.get(order.id);
      if (!hasEnded(order.status) && (!status || status === 'cancelled')) rules.onLost(order);
    }
  }

  async function load(): Promise<Data> {
    const backlog: OrderNews[] = [];
    backlogs.add(backlog);
    try {
      const reply = await rules.fetch();
      const held = new Map(current()?.orders.map((order) => [order.id, order]));
      // An unchanged order keeps its identity wherever it has moved in the list, so its card is not redrawn.
      const orders = backlog.reduce(withNews, reply.orders).map((order) => replaceEqualDeep(held.get(order.id), order));
      reportLosses(orders);
      return { ...reply, orders };
    } finally {
      backlogs.delete(backlog);
    }
  }

  const query = queryOptions({
    queryKey,
    queryFn: load,
    structuralSharing: false,
    // The library's own retry waits for the foreground, which would silence a kitchen whose browser tab is hidden.
    retry: false,
    meta: { persist: rules.persist },
  });

  async function fetchNow(): Promise<void> {
    if (accountToken()) await queryClient.fetchQuery(query);
  }

  const refresh = coalesce(async () => {
    // A fetch already under way may have been answered before the change that this one is for.
    if (queryClient.isFetching({ queryKey })) await fetchNow().catch(() => undefined);
    await fetchNow().catch(() => pause(REST_BETWEEN_FETCHES_MS).then(fetchNow));
  }, REST_BETWEEN_FETCHES_MS);

  function tell(news: OrderNews): void {
    for (const backlog of backlogs) backlog.push(news);
    const data = current();
    if (!data) return;
    const orders = withNews(data.orders, news);
    reportLosses(orders);
    // Setting data clears the error, though the list still lacks whatever the failed fetch was for.
    if (queryClient.getQueryState(queryKey)?.error) refresh();
    queryClient.setQueryData<Data>(queryKey, { ...data, orders });
  }

  function hear(message: StatusMessage): void {
    const held = current()?.orders.find(({ id }) => id === message.orderId);
    tell(message);
    if (rules.needsFetch(message, held)) refresh();
  }

  const useData = (): UseQueryResult<Data> => useQuery({ ...query, refetchOnMount: false });

  return {
    current,
    tell,
    refresh,
    useData,
    useSync() {
      const { token } = useSession();
      useLive({ token, onConnect: refresh, on: { queue: hear } });
      useEffect(() => refresh(), []);
      useRefetchTimer(refresh, useData().isRefetchError);
    },
  };
}
