package upload

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"

	"gorm.io/gorm"

	"roadseal/server/internal/blob"
)

// Damage is a completed upload whose blobs no longer give its hash.
type Damage struct {
	Upload Upload
	Cause  error
}

// CheckBlobs rehashes every completed upload, calls report for each damaged one, and returns how
// many it checked. It changes nothing, and can run beside a live server.
func CheckBlobs(ctx context.Context, db *gorm.DB, blobs blob.Store, report func(Damage)) (checkedCount int, err error) {
	db = db.WithContext(ctx)
	completed := db.Where("state = ? AND "+ownerIsActive, StateCompleted).Session(&gorm.Session{})
	var uploads []Upload
	err = completed.FindInBatches(&uploads, uploadBatchSize, func(*gorm.DB, int) error {
		for _, upload := range uploads {
			checkedCount++
			cause := verifyHash(ctx, blobs, upload)
			if cause == nil {
				continue
			}
			// An upload that was deleted since the batch was read is not damaged.
			current := completed.Find(&Upload{}, "id = ?", upload.ID)
			if current.Error != nil {
				return current.Error
			}
			if current.RowsAffected > 0 {
				report(Damage{Upload: upload, Cause: cause})
			}
		}
		return nil
	}).Error
	if err != nil {
		return checkedCount, fmt.Errorf("list completed uploads: %w", err)
	}
	return checkedCount, nil
}

func verifyHash(ctx context.Context, blobs blob.Store, upload Upload) error {
	content := newContent(ctx, blobs, upload)
	digest := sha256.New()
	if _, err := io.Copy(digest, content); err != nil {
		return errors.Join(err, content.closeBlock())
	}
	if actualHash := hex.EncodeToString(digest.Sum(nil)); actualHash != upload.Sha256 {
		return fmt.Errorf("expected sha256 %s, read %s", upload.Sha256, actualHash)
	}
	return nil
}
