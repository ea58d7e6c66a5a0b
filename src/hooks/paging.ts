/** The options of an infinite query over `{items, nextCursor}` pages. */
export const PAGING_OPTIONS = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
