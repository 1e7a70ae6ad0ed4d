package share

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/account"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/segment"
	"roadseal/server/internal/timestamp"
	"roadseal/server/internal/token"
)

// The most that a verifier accepts in one manifest.
const maxSegmentCount = 5000

// Create shares a range that is fully backed up. The token is in the URL's fragment, which browsers
// send to no server.
func (s *Service) Create(ctx context.Context, userID string, request api.ShareRequest) (api.CreatedShare, error) {
	if segmentCount := request.LastIndex - request.FirstIndex + 1; segmentCount < 1 || segmentCount > maxSegmentCount {
		return api.CreatedShare{}, problem.NewInvalidField("lastIndex", "expected a range of 1 to %d segments, received %d", maxSegmentCount, segmentCount)
	}
	shareToken := token.Generate()
	var share Share
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		links, err := findRequestedLinks(tx, userID, request)
		if err != nil {
			return err
		}
		if err := checkBackedUp(tx, userID, links); err != nil {
			return err
		}
		if share, err = newShare(links, shareToken, int(request.ExpiresInDays)); err != nil {
			return err
		}
		if err := tx.Create(&share).Error; err != nil {
			return fmt.Errorf("create share: %w", err)
		}
		return nil
	})
	if err != nil {
		return api.CreatedShare{}, err
	}
	return api.CreatedShare{Share: share.toAPI(), URL: s.verifierURL + "#" + shareToken}, nil
}

// findRequestedLinks returns the range's links, which must be consecutive in one chain. When
// several chains claim the trip, the one with the earliest receipt counts.
func findRequestedLinks(tx *gorm.DB, userID string, request api.ShareRequest) ([]chain.Link, error) {
	var links []chain.Link
	err := tx.Order("received_at").Limit(1).Find(&links, "user_id = ? AND trip_id = ? AND index = ?", userID, request.TripID, request.FirstIndex).Error
	if err != nil {
		return nil, fmt.Errorf("find first link of trip %s: %w", request.TripID, err)
	}
	segmentCount := request.LastIndex - request.FirstIndex + 1
	if len(links) > 0 {
		if links, err = chain.FindLinks(tx, links[0].ChainID, links[0].Sequence, segmentCount); err != nil {
			return nil, err
		}
	}
	for i := range segmentCount {
		if index := request.FirstIndex + i; i >= len(links) || links[i].TripID != request.TripID || links[i].Index != index {
			return nil, problem.New(api.ProblemCodeShareLinksMissing, "index %d of trip %s has no link", index, request.TripID)
		}
	}
	return links, nil
}

func checkBackedUp(tx *gorm.DB, userID string, links []chain.Link) error {
	segments, err := segment.Load(tx, userID, links)
	if err != nil {
		return err
	}
	if i := slices.IndexFunc(segments, isMetadataMissing); i >= 0 {
		return problem.New(api.ProblemCodeShareMetadataMissing, "index %d has no metadata", segments[i].Link.Index)
	}
	if i := slices.IndexFunc(segments, isUploadPending); i >= 0 {
		return problem.New(api.ProblemCodeShareUploadsPending, "index %d has no completed upload that matches its link", segments[i].Link.Index)
	}
	if !slices.ContainsFunc(segments, hasVideo) {
		return problem.New(api.ProblemCodeShareHasNoVideo, "no segment of the range has a video")
	}
	return nil
}

func hasVideo(s segment.Segment) bool {
	return s.ContentState == api.ContentStateAvailable
}

// A segment deleted from the backup accepts no metadata, so it cannot be waited for.
func isMetadataMissing(s segment.Segment) bool {
	return s.Metadata == nil && s.ContentState != api.ContentStateDeleted
}

func isUploadPending(s segment.Segment) bool {
	return s.ContentState == api.ContentStateNone && s.Metadata.State == api.SegmentStateSealed
}

func newShare(links []chain.Link, shareToken string, expiresInDays int) (Share, error) {
	first, last := links[0], links[len(links)-1]
	startedAt, firstErr := timestamp.Parse(first.StartedAt)
	lastStartedAt, lastErr := timestamp.Parse(last.StartedAt)
	now := time.Now().UTC()
	return Share{
		ID:            uuid.NewString(),
		UserID:        first.UserID,
		TokenHash:     token.Hash(shareToken),
		TripID:        first.TripID,
		FirstIndex:    first.Index,
		LastIndex:     last.Index,
		ChainID:       first.ChainID,
		FirstSequence: first.Sequence,
		LastSequence:  last.Sequence,
		StartedAt:     startedAt,
		EndedAt:       lastStartedAt.Add(time.Duration(last.DurationMs) * time.Millisecond),
		CreatedAt:     now,
		ExpiresAt:     now.AddDate(0, 0, expiresInDays),
	}, errors.Join(firstErr, lastErr)
}
