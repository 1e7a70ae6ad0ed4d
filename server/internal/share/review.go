package share

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/segment"
	"roadseal/server/internal/timestamp"
	"roadseal/server/internal/token"
	"roadseal/server/internal/upload"
)

// Authenticate returns the active share of the token, or share_not_found, share_revoked or
// share_expired.
func (s *Service) Authenticate(ctx context.Context, shareToken string) (Share, error) {
	var share Share
	err := s.db.WithContext(ctx).Joins("JOIN users ON users.id = shares.user_id AND deletion_started_at IS NULL").
		Take(&share, "token_hash = ?", token.Hash(shareToken)).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return Share{}, problem.New(api.ProblemCodeShareNotFound, "no share has this token")
	case err != nil:
		return Share{}, fmt.Errorf("find share: %w", err)
	case share.getStatus() == api.ShareStatusRevoked:
		return Share{}, problem.New(api.ProblemCodeShareRevoked, "the share was revoked")
	case share.getStatus() == api.ShareStatusExpired:
		return Share{}, problem.New(api.ProblemCodeShareExpired, "the share expired at %s", timestamp.Format(share.ExpiresAt))
	default:
		return share, nil
	}
}

// loadSegments returns the share's segments from firstIndex to lastIndex, or share_not_found when
// a concurrent account deletion has removed them.
func (s *Service) loadSegments(ctx context.Context, share Share, firstIndex, lastIndex int) ([]segment.Segment, error) {
	db := s.db.WithContext(ctx)
	links, err := chain.FindLinks(db, share.ChainID, share.FirstSequence+firstIndex-share.FirstIndex, lastIndex-firstIndex+1)
	if err != nil {
		return nil, err
	}
	if len(links) == 0 {
		return nil, problem.New(api.ProblemCodeShareNotFound, "the share was deleted")
	}
	return segment.Load(db, share.UserID, links)
}

// GetEvidence returns the share's expiry and the videos that OpenVideo serves.
func (s *Service) GetEvidence(ctx context.Context, share Share) (api.SharedEvidence, error) {
	segments, err := s.loadSegments(ctx, share, share.FirstIndex, share.LastIndex)
	if err != nil {
		return api.SharedEvidence{}, err
	}
	evidence := api.SharedEvidence{ExpiresAt: timestamp.Format(share.ExpiresAt), Videos: []api.SharedVideo{}}
	for _, shared := range segments {
		if hasVideo(shared) {
			fileName := fmt.Sprintf("clip-%04d.%s", shared.Link.Index+1, getMetadata(shared).FileExtension)
			evidence.Videos = append(evidence.Videos, api.SharedVideo{Index: shared.Link.Index, FileName: fileName, SizeBytes: shared.VideoSizeBytes})
		}
	}
	return evidence, nil
}

// GetManifest returns the manifest of the share's range.
func (s *Service) GetManifest(ctx context.Context, share Share) (api.Manifest, error) {
	segments, err := s.loadSegments(ctx, share, share.FirstIndex, share.LastIndex)
	if err != nil {
		return api.Manifest{}, err
	}
	return buildManifest(share, segments), nil
}

// OpenVideo returns the video at the index, if the share covers it and its hash matches its link.
// The caller must close it.
func (s *Service) OpenVideo(ctx context.Context, share Share, index int) (*upload.Content, error) {
	errNoVideo := problem.New(api.ProblemCodeNotFound, "the share has no video at index %d", index)
	if index < share.FirstIndex || index > share.LastIndex {
		return nil, errNoVideo
	}
	segments, err := s.loadSegments(ctx, share, index, index)
	if err != nil {
		return nil, err
	}
	if !hasVideo(segments[0]) {
		return nil, errNoVideo
	}
	return s.uploads.OpenContent(ctx, share.UserID, segments[0].Link.ID)
}
