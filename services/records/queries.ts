import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

/** The prefix of every query key whose data comes from SQLite. */
export const RECORDS_KEY = 'records';

export interface Page {
  offset: number;
  limit: number;
}

export type PagedQueryOptions<Row> = UseInfiniteQueryOptions<Row[], Error, Row[], QueryKey, Page>;

/** The `getNextPageParam` of an infinite query whose page parameter is a `Page`. */
export function getNextPage<Row>(rows: Row[], _pages: Row[][], { offset, limit }: Page): Page | undefined {
  return rows.length < limit ? undefined : { offset: offset + limit, limit };
}

export function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}
