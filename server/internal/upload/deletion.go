package upload

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
)

const uploadBatchSize = 200

// The predicate of a partial index. A prepared statement can use it only if the values are literals.
const isBlobRemovalPending = "state = 'deleted' AND block_keys <> '[]'"

// Tombstone records that a segment was deleted from the backup, whether or not it had an upload.
type Tombstone struct {
	UserID    string
	SegmentID string
	CreatedAt time.Time
}

func newDeletedError(segmentID string) error {
	return problem.New(api.ProblemCodeSegmentDeleted, "segment %s was deleted from the backup", segmentID)
}

// CheckNotDeleted returns segment_deleted when the segment has a tombstone.
func CheckNotDeleted(tx *gorm.DB, userID, segmentID string) error {
	result := tx.Find(&Tombstone{}, "user_id = ? AND segment_id = ?", userID, segmentID)
	if result.Error != nil {
		return fmt.Errorf("find tombstone of segment %s: %w", segmentID, result.Error)
	}
	if result.RowsAffected > 0 {
		return newDeletedError(segmentID)
	}
	return nil
}

// MarkDeleted writes the segments' tombstones and releases their quota. tx must hold the user's
// lock. The blobs remain until RemoveDeletedBlobs runs, after tx commits.
func MarkDeleted(tx *gorm.DB, userID string, segmentIDs []string) (freedBytes int64, err error) {
	tombstones := make([]Tombstone, len(segmentIDs))
	for i, segmentID := range segmentIDs {
		tombstones[i] = Tombstone{UserID: userID, SegmentID: segmentID}
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&tombstones).Error; err != nil {
		return 0, fmt.Errorf("create tombstones: %w", err)
	}
	var uploads []Upload
	err = tx.Model(&uploads).Clauses(clause.Returning{Columns: []clause.Column{{Name: "size_bytes"}}}).
		Where("user_id = ? AND segment_id IN ? AND state <> ?", userID, segmentIDs, StateDeleted).
		Update("state", StateDeleted).Error
	if err != nil {
		return 0, fmt.Errorf("mark uploads as deleted: %w", err)
	}
	for _, upload := range uploads {
		freedBytes += upload.SizeBytes
	}
	return freedBytes, addStorageUsed(tx, userID, -freedBytes)
}

// RemoveDeletedBlobs removes the blobs of the user's deleted uploads.
func (s *Service) RemoveDeletedBlobs(ctx context.Context, userID string) error {
	return s.removeBlobs(ctx, Upload{UserID: userID})
}

// FinishDeletions removes the blobs that an interrupted deletion left, for all users.
func (s *Service) FinishDeletions(ctx context.Context) error {
	return s.removeBlobs(ctx, Upload{})
}

func (s *Service) removeBlobs(ctx context.Context, filter Upload) error {
	db := s.db.WithContext(ctx)
	var uploads []Upload
	err := db.Where(&filter).Where(isBlobRemovalPending).FindInBatches(&uploads, uploadBatchSize, func(*gorm.DB, int) error {
		var keys []string
		for _, upload := range uploads {
			keys = append(keys, upload.BlockKeys...)
		}
		if err := s.blobs.Delete(ctx, keys...); err != nil {
			return err
		}
		return db.Model(&uploads).Updates(map[string]any{"block_keys": "[]", "hash_state": []byte{}}).Error
	}).Error
	if err != nil {
		return fmt.Errorf("remove blobs of deleted uploads: %w", err)
	}
	return nil
}
