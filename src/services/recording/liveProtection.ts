import { and, eq, gte } from 'drizzle-orm';

import { pendingProtections, trips } from '../../database/schema';
import type { Database } from '../platform';
import { selectTripImpacts } from '../segments/queries';
import type { LiveProtection } from './types';

export function getLiveProtection(database: Database, tripId: string): LiveProtection {
  const unsealedIndexes = database
    .selectDistinct({ index: pendingProtections.index })
    .from(pendingProtections)
    .innerJoin(trips, eq(trips.id, pendingProtections.tripId))
    .where(and(eq(trips.id, tripId), gte(pendingProtections.index, trips.segmentCount)))
    .all()
    .map(({ index }) => index);
  return { tripId, impacts: selectTripImpacts(database, tripId), unsealedIndexes };
}
