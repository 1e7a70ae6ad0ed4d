package segment

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"roadseal/server/api"
	"roadseal/server/internal/account"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/upload"
)

// metadataFields is api.SegmentMetadata with GORM's tags, so that the two convert to each other.
type metadataFields struct {
	Camera           api.Camera
	FileExtension    api.FileExtension
	GpsSamples       *[]api.GpsSample `gorm:"serializer:json"`
	HasAudio         bool
	ImpactEvents     []api.ImpactEvent `gorm:"serializer:json"`
	ProtectReason    *api.ProtectReason
	SizeBytes        int64
	State            api.SegmentState
	UtcOffsetMinutes int
}

type metadataRow struct {
	UserID    string         `gorm:"primaryKey"`
	SegmentID string         `gorm:"primaryKey"`
	Fields    metadataFields `gorm:"embedded"`
}

func (metadataRow) TableName() string {
	return "segment_metadata"
}

// PutMetadata stores what the phone reports about a linked segment. Samples must match the link's
// digest, and nil samples keep the stored ones.
func (s *Service) PutMetadata(ctx context.Context, userID, segmentID string, metadata api.SegmentMetadata) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		if err := upload.CheckNotDeleted(tx, userID, segmentID); err != nil {
			return err
		}
		if err := checkAgainstLink(tx, userID, segmentID, metadata.GpsSamples); err != nil {
			return err
		}
		upsert := tx.Clauses(clause.OnConflict{UpdateAll: true})
		if metadata.GpsSamples == nil {
			upsert = upsert.Omit("gps_samples")
		}
		if err := upsert.Create(&metadataRow{UserID: userID, SegmentID: segmentID, Fields: metadataFields(metadata)}).Error; err != nil {
			return fmt.Errorf("store metadata of segment %s: %w", segmentID, err)
		}
		return upload.SetProtected(tx, userID, segmentID, metadata.ProtectReason != nil)
	})
}

func checkAgainstLink(tx *gorm.DB, userID, segmentID string, samples *[]api.GpsSample) error {
	var link chain.Link
	err := tx.Take(&link, "user_id = ? AND id = ?", userID, segmentID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return problem.New(api.ProblemCodeNotFound, "segment %s has no link", segmentID)
	}
	if err != nil {
		return fmt.Errorf("find link of segment %s: %w", segmentID, err)
	}
	if samples == nil {
		return nil
	}
	digest, err := chain.ComputeGpsDigest(*samples)
	if err != nil {
		return err
	}
	if digest != link.GpsDigest {
		return problem.NewForField(api.ProblemCodeGpsDigestMismatch, "gpsSamples", "expected digest %s, received %s", link.GpsDigest, digest)
	}
	return nil
}
