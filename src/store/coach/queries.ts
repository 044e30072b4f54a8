import { listCoachMessages, type MessageCursor } from '../../db/repositories/coachMessages';
import type { CoachMessage } from '../../domain/coach/messages';
import { queryApi } from '../queryApi';
import { readUserData } from '../userData/thunks';

const MESSAGES_PER_BATCH = 30;

export const coachQueries = queryApi
  .enhanceEndpoints({ addTagTypes: ['CoachThread'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** The thread in batches, newest message first. */
      getCoachThread: build.infiniteQuery<CoachMessage[], void, MessageCursor | null>({
        query: ({ pageParam }) =>
          readUserData((scope) =>
            listCoachMessages(scope, { limit: MESSAGES_PER_BATCH, before: pageParam ?? undefined }),
          ),
        infiniteQueryOptions: {
          initialPageParam: null,
          // Only a full batch has a message at this index, and may have older ones after it.
          getNextPageParam: (batch) => batch[MESSAGES_PER_BATCH - 1],
        },
        providesTags: ['UserData', 'CoachThread'],
      }),
    }),
  });

export const { useGetCoachThreadInfiniteQuery } = coachQueries;
