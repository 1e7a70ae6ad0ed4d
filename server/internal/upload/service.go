// Package upload receives videos in blocks, enforces the quota, and reads and deletes stored videos.
package upload

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/account"
	"roadseal/server/internal/blob"
	"roadseal/server/internal/problem"
)

// One part in this many of the quota is only for protected segments.
const protectedReserveDivisor = 10

// ownerIsActive fails a statement on uploads from the moment the owner's deletion starts.
const ownerIsActive = "EXISTS (SELECT FROM users WHERE users.id = uploads.user_id AND deletion_started_at IS NULL)"

// Service implements the upload operations.
type Service struct {
	db         *gorm.DB
	blobs      blob.Store
	quotaBytes int64
}

// NewService returns a service that allows each user quotaBytes of uploads.
func NewService(db *gorm.DB, blobs blob.Store, quotaBytes int64) *Service {
	return &Service{db: db, blobs: blobs, quotaBytes: quotaBytes}
}

// QuotaBytes returns each user's quota.
func (s *Service) QuotaBytes() int64 {
	return s.quotaBytes
}

// Create reserves the segment's size and starts its upload, or returns the existing upload.
func (s *Service) Create(ctx context.Context, userID string, request api.UploadRequest) (Upload, error) {
	var upload Upload
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := CheckNotDeleted(tx, userID, request.SegmentID); err != nil {
			return err
		}
		existing := tx.Find(&upload, "user_id = ? AND segment_id = ?", userID, request.SegmentID)
		if existing.Error != nil {
			return fmt.Errorf("find upload of segment %s: %w", request.SegmentID, existing.Error)
		}
		if existing.RowsAffected > 0 {
			return repeatRequest(tx, upload, request)
		}
		upload, err = s.insertUpload(tx, user, request)
		return err
	})
	return upload, err
}

func repeatRequest(tx *gorm.DB, upload Upload, request api.UploadRequest) error {
	if upload.Sha256 != request.Sha256 || upload.SizeBytes != request.SizeBytes {
		return problem.New(api.ProblemCodeUploadConflict, "segment %s already has an upload of %d bytes with sha256 %s",
			upload.SegmentID, upload.SizeBytes, upload.Sha256)
	}
	if request.IsProtected == nil {
		return nil
	}
	return SetProtected(tx, upload.UserID, upload.SegmentID, *request.IsProtected)
}

func (s *Service) insertUpload(tx *gorm.DB, user account.User, request api.UploadRequest) (Upload, error) {
	upload := Upload{
		ID:          uuid.NewString(),
		UserID:      user.ID,
		SegmentID:   request.SegmentID,
		SizeBytes:   request.SizeBytes,
		Sha256:      request.Sha256,
		IsProtected: request.IsProtected != nil && *request.IsProtected,
		State:       StateUploading,
		BlockKeys:   []string{},
		HashState:   []byte{},
	}
	limitBytes := s.quotaBytes
	if !upload.IsProtected {
		limitBytes -= s.quotaBytes / protectedReserveDivisor
	}
	if user.StorageUsedBytes+upload.SizeBytes > limitBytes {
		return Upload{}, problem.New(api.ProblemCodeQuotaExceeded, "%d bytes used plus sizeBytes %d exceed the limit of %d",
			user.StorageUsedBytes, upload.SizeBytes, limitBytes)
	}
	if err := tx.Create(&upload).Error; err != nil {
		return Upload{}, fmt.Errorf("create upload of segment %s: %w", request.SegmentID, err)
	}
	return upload, addStorageUsed(tx, user.ID, upload.SizeBytes)
}

func addStorageUsed(tx *gorm.DB, userID string, deltaBytes int64) error {
	err := tx.Model(&account.User{ID: userID}).Update("storage_used_bytes", gorm.Expr("storage_used_bytes + ?", deltaBytes)).Error
	if err != nil {
		return fmt.Errorf("update storage of user %s: %w", userID, err)
	}
	return nil
}

// SetProtected sets the flag of the segment's upload, if it has one.
func SetProtected(tx *gorm.DB, userID, segmentID string, isProtected bool) error {
	err := tx.Model(&Upload{}).Where("user_id = ? AND segment_id = ?", userID, segmentID).Update("is_protected", isProtected).Error
	if err != nil {
		return fmt.Errorf("update protection of segment %s: %w", segmentID, err)
	}
	return nil
}

// Get returns the user's upload, not_found or segment_deleted.
func (s *Service) Get(ctx context.Context, userID, uploadID string) (Upload, error) {
	var upload Upload
	err := s.db.WithContext(ctx).Take(&upload, "id = ? AND user_id = ? AND "+ownerIsActive, uploadID, userID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return Upload{}, problem.New(api.ProblemCodeNotFound, "upload %s does not exist", uploadID)
	case err != nil:
		return Upload{}, fmt.Errorf("find upload %s: %w", uploadID, err)
	case upload.State == StateDeleted:
		return Upload{}, newDeletedError(upload.SegmentID)
	default:
		return upload, nil
	}
}
