// Package share issues expiring links to a range of a trip, and serves that range to reviewers.
package share

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/timestamp"
	"roadseal/server/internal/upload"
)

// Share grants the holder of its token the segments from FirstSequence to LastSequence of a chain,
// which are those from FirstIndex to LastIndex of a trip.
type Share struct {
	ID            string
	UserID        string
	TokenHash     []byte
	TripID        string
	FirstIndex    int
	LastIndex     int
	ChainID       string
	FirstSequence int
	LastSequence  int
	StartedAt     time.Time
	EndedAt       time.Time
	CreatedAt     time.Time
	ExpiresAt     time.Time
	RevokedAt     *time.Time
}

func (s Share) getStatus() api.ShareStatus {
	switch {
	case s.RevokedAt != nil:
		return api.ShareStatusRevoked
	case !s.ExpiresAt.After(time.Now()):
		return api.ShareStatusExpired
	default:
		return api.ShareStatusActive
	}
}

func (s Share) toAPI() api.Share {
	return api.Share{
		ID:         s.ID,
		TripID:     s.TripID,
		FirstIndex: s.FirstIndex,
		LastIndex:  s.LastIndex,
		StartedAt:  timestamp.Format(s.StartedAt),
		EndedAt:    timestamp.Format(s.EndedAt),
		CreatedAt:  timestamp.Format(s.CreatedAt),
		ExpiresAt:  timestamp.Format(s.ExpiresAt),
		Status:     s.getStatus(),
	}
}

// Service implements the share operations.
type Service struct {
	db          *gorm.DB
	uploads     *upload.Service
	verifierURL string
}

// NewService returns a service whose links open the reviewer's page at verifierURL.
func NewService(db *gorm.DB, uploads *upload.Service, verifierURL string) *Service {
	return &Service{db: db, uploads: uploads, verifierURL: verifierURL}
}

// List returns the user's shares, newest first.
func (s *Service) List(ctx context.Context, userID string) ([]api.Share, error) {
	var shares []Share
	if err := s.db.WithContext(ctx).Order("created_at DESC").Find(&shares, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list shares: %w", err)
	}
	results := make([]api.Share, len(shares))
	for i, share := range shares {
		results[i] = share.toAPI()
	}
	return results, nil
}

// Revoke ends the share. The row stays, so that a reviewer is told that the link was revoked.
func (s *Service) Revoke(ctx context.Context, userID, shareID string) error {
	result := s.db.WithContext(ctx).Model(&Share{}).Where("id = ? AND user_id = ?", shareID, userID).
		Update("revoked_at", gorm.Expr("coalesce(revoked_at, now())"))
	if result.Error != nil {
		return fmt.Errorf("revoke share %s: %w", shareID, result.Error)
	}
	if result.RowsAffected == 0 {
		return problem.New(api.ProblemCodeNotFound, "share %s does not exist", shareID)
	}
	return nil
}
