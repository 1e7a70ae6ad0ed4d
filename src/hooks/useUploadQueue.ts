import { useSelector } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useServices } from './useServices';

const QUEUE_PAGE_SIZE = 20;
const UPLOADED_ITEM_LIMIT = 10;

export function useUploadQueue() {
  const { uploads } = useServices();
  const [queueLimit, setQueueLimit] = useState(QUEUE_PAGE_SIZE);
  const isFocused = useIsFocused();
  // A tab stays mounted while hidden, and must not query the queue again for every block sent.
  const summary = useSelector(() => ({
    ...(isFocused ? uploads.summary$.get() : uploads.summary$.peek()),
  }));
  const queuedCount = summary.pendingCount + summary.failedCount;

  return {
    summary,
    queuedItems: uploads.listQueuedItems(queueLimit),
    uploadedItems: uploads.listUploadedItems(UPLOADED_ITEM_LIMIT),
    hasMoreQueuedItems: queuedCount > queueLimit,
    showMoreQueuedItems: () => setQueueLimit(queueLimit + QUEUE_PAGE_SIZE),
    getProtectedSegmentIds: () =>
      uploads
        .listQueuedItems(queuedCount)
        .filter((item) => item.protectReason !== null)
        .map((item) => item.segmentId),
  };
}
