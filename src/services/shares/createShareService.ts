import { z } from 'zod';

import { isAwaitingUpload } from '../../utils/segmentStatus';
import { ServiceError } from '../api/errors';
import type { BackupService } from '../backup/types';
import { checkRangeLength } from '../export/exportRanges';
import type { BackupDependencies } from '../session/dependencies';
import type { UserStorage } from '../session/UserStorage';
import type { SharedRange, ShareService } from './types';

/** The server keeps only the hash of a share's token, so the phone keeps the URL. */
const getUrlName = (shareId: string) => `shareUrl.${shareId}`;

const CACHE_NAME = 'activeShares';
const cacheSchema = z.array(
  z.object({
    id: z.string(),
    tripId: z.string(),
    firstIndex: z.number(),
    lastIndex: z.number(),
    expiresAt: z.string(),
  }),
);

async function readCachedShares(storage: UserStorage): Promise<SharedRange[]> {
  return (await storage.readValue(CACHE_NAME, cacheSchema)) ?? [];
}

export function createShareService(
  { sessions, segments, platform }: BackupDependencies,
  backup: BackupService,
): ShareService {
  return {
    async createShare(range, expiresInDays) {
      const session = sessions.requireSession();
      const selected = segments.getSegments(range);
      checkRangeLength(selected);
      const awaitingCount = selected.filter(isAwaitingUpload).length;
      if (awaitingCount > 0) {
        throw new ServiceError('not_backed_up', `${awaitingCount} segments are not uploaded`);
      }
      await backup.flushChanges();
      if (segments.getSegments(range).some(({ receipt }) => receipt === null)) {
        throw new ServiceError('chain_fork', `trip ${range.tripId}: the server refused a link`);
      }

      const { tripId, firstIndex, lastIndex } = range;
      const { share, url } = await session.sendRequest((api) =>
        api.createShare({ tripId, firstIndex, lastIndex, expiresInDays }),
      );
      await session.storage.writeValue(getUrlName(share.id), url);
      await session.storage.writeValue(CACHE_NAME, [
        share,
        ...(await readCachedShares(session.storage)),
      ]);
      return { ...share, url };
    },

    async listShares() {
      const session = sessions.requireSession();
      const shares = await session.sendRequest((api) => api.listShares());
      const activeShares = shares.filter(({ status }) => status === 'active');
      await session.storage.writeValue(CACHE_NAME, activeShares);
      return Promise.all(
        shares.map(async (share) => {
          const name = getUrlName(share.id);
          if (share.status !== 'active') await session.storage.removeValue(name);
          return { ...share, url: await session.storage.readValue(name, z.string()) };
        }),
      );
    },

    async listCachedShares() {
      const shares = await readCachedShares(sessions.requireSession().storage);
      return shares.filter(
        ({ expiresAt }) => Date.parse(expiresAt) > platform.clock.getWallClockMs(),
      );
    },

    async revokeShare(shareId) {
      const session = sessions.requireSession();
      await session.sendRequest((api) => api.revokeShare(shareId));
      await session.storage.removeValue(getUrlName(shareId));
      const shares = await readCachedShares(session.storage);
      await session.storage.writeValue(
        CACHE_NAME,
        shares.filter(({ id }) => id !== shareId),
      );
    },
  };
}
