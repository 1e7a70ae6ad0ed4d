import { expect, it } from 'vitest';

import { hashContent } from '../../../testdata/vectors';
import { createBlobFile } from './blobFile';
import { loadOriginal } from './originals';

it('refuses a video that changed after it was checked', async () => {
  const video = createBlobFile('clip-0001.mp4', new Blob(['swapped']));

  await expect(loadOriginal(video, await hashContent('checked'))).rejects.toThrow(
    'clip-0001.mp4: the file changed after it was checked',
  );
});
