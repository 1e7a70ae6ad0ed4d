-- Keeps the counters of `trips` and `user_totals` equal to sums over `segments`.
-- An update subtracts the old row and adds the new one. Drizzle's schema cannot declare triggers.
CREATE TRIGGER segments_count_insert AFTER INSERT ON segments BEGIN
  INSERT INTO user_totals (userId) VALUES (NEW.userId) ON CONFLICT DO NOTHING;
  UPDATE trips SET
    segmentCount = segmentCount + 1,
    durationMs = durationMs + NEW.durationMs,
    protectedCount = protectedCount + (NEW.protectReason IS NOT NULL),
    notUploadedCount = notUploadedCount + (NEW.filePath IS NOT NULL AND NEW.uploadState <> 'uploaded')
  WHERE id = NEW.tripId;
  UPDATE user_totals SET
    localBytes = localBytes + (NEW.filePath IS NOT NULL) * NEW.sizeBytes,
    protectedBytes = protectedBytes + (NEW.filePath IS NOT NULL) * (NEW.protectReason IS NOT NULL) * NEW.sizeBytes,
    notUploadedCount = notUploadedCount + (NEW.filePath IS NOT NULL AND NEW.uploadState <> 'uploaded'),
    notUploadedBytes = notUploadedBytes + (NEW.filePath IS NOT NULL AND NEW.uploadState <> 'uploaded') * NEW.sizeBytes,
    protectedNotUploadedCount = protectedNotUploadedCount + (NEW.filePath IS NOT NULL AND NEW.uploadState <> 'uploaded') * (NEW.protectReason IS NOT NULL),
    uploadedCount = uploadedCount + (NEW.uploadState = 'uploaded')
  WHERE userId = NEW.userId;
END;
--> statement-breakpoint
CREATE TRIGGER segments_count_update
AFTER UPDATE OF filePath, protectReason, uploadState, sizeBytes, durationMs ON segments BEGIN
  UPDATE trips SET
    segmentCount = segmentCount - 1,
    durationMs = durationMs - OLD.durationMs,
    protectedCount = protectedCount - (OLD.protectReason IS NOT NULL),
    notUploadedCount = notUploadedCount - (OLD.filePath IS NOT NULL AND OLD.uploadState <> 'uploaded')
  WHERE id = OLD.tripId;
  UPDATE user_totals SET
    localBytes = localBytes - (OLD.filePath IS NOT NULL) * OLD.sizeBytes,
    protectedBytes = protectedBytes - (OLD.filePath IS NOT NULL) * (OLD.protectReason IS NOT NULL) * OLD.sizeBytes,
    notUploadedCount = notUploadedCount - (OLD.filePath IS NOT NULL AND OLD.uploadState <> 'uploaded'),
    notUploadedBytes = notUploadedBytes - (OLD.filePath IS NOT NULL AND OLD.uploadState <> 'uploaded') * OLD.sizeBytes,
    protectedNotUploadedCount = protectedNotUploadedCount - (OLD.filePath IS NOT NULL AND OLD.uploadState <> 'uploaded') * (OLD.protectReason IS NOT NULL),
    uploadedCount = uploadedCount - (OLD.uploadState = 'uploaded')
  WHERE userId = OLD.userId;
  UPDATE trips SET
    segmentCount = segmentCount + 1,
    durationMs = durationMs + NEW.durationMs,
    protectedCount = protectedCount + (NEW.protectReason IS NOT NULL),
    notUploadedCount = notUploadedCount + (NEW.filePath IS NOT NULL AND NEW.uploadState <> 'uploaded')
  WHERE id = NEW.tripId;
  UPDATE user_totals SET
    localBytes = localBytes + (NEW.filePath IS NOT NULL) * NEW.sizeBytes,
    protectedBytes = protectedBytes + (NEW.filePath IS NOT NULL) * (NEW.protectReason IS NOT NULL) * NEW.sizeBytes,
    notUploadedCount = notUploadedCount + (NEW.filePath IS NOT NULL AND NEW.uploadState <> 'uploaded'),
    notUploadedBytes = notUploadedBytes + (NEW.filePath IS NOT NULL AND NEW.uploadState <> 'uploaded') * NEW.sizeBytes,
    protectedNotUploadedCount = protectedNotUploadedCount + (NEW.filePath IS NOT NULL AND NEW.uploadState <> 'uploaded') * (NEW.protectReason IS NOT NULL),
    uploadedCount = uploadedCount + (NEW.uploadState = 'uploaded')
  WHERE userId = NEW.userId;
END;
--> statement-breakpoint
CREATE TRIGGER segments_count_delete AFTER DELETE ON segments BEGIN
  UPDATE trips SET
    segmentCount = segmentCount - 1,
    durationMs = durationMs - OLD.durationMs,
    protectedCount = protectedCount - (OLD.protectReason IS NOT NULL),
    notUploadedCount = notUploadedCount - (OLD.filePath IS NOT NULL AND OLD.uploadState <> 'uploaded')
  WHERE id = OLD.tripId;
  UPDATE user_totals SET
    localBytes = localBytes - (OLD.filePath IS NOT NULL) * OLD.sizeBytes,
    protectedBytes = protectedBytes - (OLD.filePath IS NOT NULL) * (OLD.protectReason IS NOT NULL) * OLD.sizeBytes,
    notUploadedCount = notUploadedCount - (OLD.filePath IS NOT NULL AND OLD.uploadState <> 'uploaded'),
    notUploadedBytes = notUploadedBytes - (OLD.filePath IS NOT NULL AND OLD.uploadState <> 'uploaded') * OLD.sizeBytes,
    protectedNotUploadedCount = protectedNotUploadedCount - (OLD.filePath IS NOT NULL AND OLD.uploadState <> 'uploaded') * (OLD.protectReason IS NOT NULL),
    uploadedCount = uploadedCount - (OLD.uploadState = 'uploaded')
  WHERE userId = OLD.userId;
END;
--> statement-breakpoint
CREATE TRIGGER segments_count_pruned_before_backup AFTER UPDATE OF state ON segments
WHEN OLD.state = 'sealed' AND NEW.state = 'pruned' AND OLD.uploadState IN ('queued', 'uploading', 'failed') BEGIN
  UPDATE user_totals SET prunedBeforeBackupCount = prunedBeforeBackupCount + 1
  WHERE userId = NEW.userId;
END;
