import { expect, it } from 'vitest';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip } from '../../dev/fakes/recordTrip';
import { listClipItems } from './clipListItems';

/** Describes the rows of two trips of three segments each. */
async function describeRows(itemLimit, isTripExpanded = () => true) {
  const services = await createTestServices();
  await recordTrip(services, 75_000);
  await recordTrip(services, 75_000);
  const items = listClipItems(services.segments, { filter: 'all', itemLimit, isTripExpanded });
  services.dispose();
  return items.map((item) =>
    item.type === 'trip' ? 'trip' : `${item.segment.index}${item.isLastOfTrip ? ' last' : ''}`,
  );
}

it('lists the segments of expanded trips only', async () => {
  const rows = await describeRows(50, (_trip, tripIndex) => tripIndex === 1);

  expect(rows).toEqual(['trip', 'trip', '2', '1', '0 last']);
});

it('does not end a trip where the page ends', async () => {
  expect(await describeRows(3)).toEqual(['trip', '2', '1']);
});

it('ends a trip whose last segment fills the page', async () => {
  expect(await describeRows(4)).toEqual(['trip', '2', '1', '0 last']);
});
