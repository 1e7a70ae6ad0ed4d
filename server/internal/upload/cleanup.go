package upload

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"roadseal/server/internal/account"
)

const (
	cleanupGracePeriod = 30 * 24 * time.Hour
	keyBatchSize       = 1000
)

// unreferencedBlock records when a sweep first found a blob that no upload refers to. The blob's
// own age would not do: a database restored from a backup makes old, good blobs look unreferenced.
type unreferencedBlock struct {
	Key         string `gorm:"primaryKey"`
	FirstSeenAt time.Time
	LastSeenAt  time.Time
}

// DeleteAbandoned removes the unfinished uploads that have made no progress for 30 days, and
// releases their quota. Their segments can be uploaded again.
func (s *Service) DeleteAbandoned(ctx context.Context) error {
	isAbandoned := gorm.Expr("state = ? AND updated_at < ?", StateUploading, time.Now().Add(-cleanupGracePeriod))
	var userIDs []string
	if err := s.db.WithContext(ctx).Model(&Upload{}).Where(isAbandoned).Where(ownerIsActive).Distinct().Pluck("user_id", &userIDs).Error; err != nil {
		return fmt.Errorf("find abandoned uploads: %w", err)
	}
	var errs []error
	for _, userID := range userIDs {
		errs = append(errs, s.deleteUploads(ctx, userID, isAbandoned))
	}
	return errors.Join(errs...)
}

func (s *Service) deleteUploads(ctx context.Context, userID string, condition clause.Expr) error {
	var keys []string
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		var uploads []Upload
		if err := tx.Clauses(clause.Returning{}).Where(condition).Delete(&uploads, "user_id = ?", userID).Error; err != nil {
			return err
		}
		var freedBytes int64
		for _, upload := range uploads {
			freedBytes += upload.SizeBytes
			keys = append(keys, upload.BlockKeys...)
		}
		return addStorageUsed(tx, userID, -freedBytes)
	})
	if err != nil {
		return fmt.Errorf("delete abandoned uploads of user %s: %w", userID, err)
	}
	return s.blobs.Delete(ctx, keys...)
}

// SweepUnreferencedBlocks lists the whole store, and removes the blocks that every sweep of the
// last 30 days has found unreferenced. Objects that are not blocks are left alone.
func (s *Service) SweepUnreferencedBlocks(ctx context.Context) error {
	startedAt := time.Now().Truncate(time.Microsecond)
	var batch []string
	err := s.blobs.WalkKeys(ctx, func(key string) error {
		if _, isBlock := parseBlockKey(key); isBlock {
			batch = append(batch, key)
		}
		if len(batch) < keyBatchSize {
			return nil
		}
		keys := batch
		batch = nil
		return s.sweepKeys(ctx, keys, startedAt)
	})
	if err := errors.Join(err, s.sweepKeys(ctx, batch, startedAt)); err != nil {
		return fmt.Errorf("sweep unreferenced blocks: %w", err)
	}
	// These blocks are gone, or referenced again.
	if err := s.db.WithContext(ctx).Delete(&unreferencedBlock{}, "last_seen_at < ?", startedAt).Error; err != nil {
		return fmt.Errorf("delete stale records of unreferenced blocks: %w", err)
	}
	return nil
}

func (s *Service) sweepKeys(ctx context.Context, keys []string, sweepTime time.Time) error {
	db := s.db.WithContext(ctx)
	keys, err := filterUnreferenced(db, keys)
	if err != nil || len(keys) == 0 {
		return err
	}
	blocks := make([]unreferencedBlock, len(keys))
	for i, key := range keys {
		blocks[i] = unreferencedBlock{Key: key, FirstSeenAt: sweepTime, LastSeenAt: sweepTime}
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "key"}}, DoUpdates: clause.AssignmentColumns([]string{"last_seen_at"})}
	if err := db.Clauses(upsert).Create(&blocks).Error; err != nil {
		return err
	}
	var expiredKeys []string
	err = db.Model(&unreferencedBlock{}).Where("key IN ? AND first_seen_at < ?", keys, sweepTime.Add(-cleanupGracePeriod)).Pluck("key", &expiredKeys).Error
	if err != nil {
		return err
	}
	return s.blobs.Delete(ctx, expiredKeys...)
}

func filterUnreferenced(db *gorm.DB, keys []string) ([]string, error) {
	uploadIDs := make([]string, len(keys))
	for i, key := range keys {
		uploadIDs[i], _ = parseBlockKey(key)
	}
	var uploads []Upload
	if err := db.Select("block_keys").Find(&uploads, "id IN ?", slices.Compact(uploadIDs)).Error; err != nil {
		return nil, err
	}
	isReferenced := map[string]bool{}
	for _, upload := range uploads {
		for _, key := range upload.BlockKeys {
			isReferenced[key] = true
		}
	}
	return slices.DeleteFunc(keys, func(key string) bool { return isReferenced[key] }), nil
}
