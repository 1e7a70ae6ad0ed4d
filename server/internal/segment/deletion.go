package segment

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/account"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/timestamp"
	"roadseal/server/internal/upload"
)

// Keeps each statement under PostgreSQL's limit of 65,535 parameters.
const deletionBatchSize = 1000

const selectKnownSegmentSQL = `
SELECT id FROM links WHERE user_id = @user AND id = @segment
UNION SELECT segment_id FROM uploads WHERE user_id = @user AND segment_id = @segment`

// DeleteContent removes the segment's video and GPS samples, and keeps its link. It is repeatable.
func (s *Service) DeleteContent(ctx context.Context, userID, segmentID string) error {
	result, err := s.deleteSelected(ctx, userID, selectKnownSegmentSQL, map[string]any{"user": userID, "segment": segmentID})
	if err == nil && len(result.SegmentIds) == 0 {
		return problem.New(api.ProblemCodeNotFound, "segment %s has neither a link nor an upload", segmentID)
	}
	return err
}

const selectUnprotectedSegmentsSQL = `
SELECT uploads.segment_id
FROM uploads
LEFT JOIN links ON links.user_id = uploads.user_id AND links.id = uploads.segment_id
LEFT JOIN segment_metadata AS metadata
	ON metadata.user_id = uploads.user_id AND metadata.segment_id = uploads.segment_id
WHERE uploads.user_id = @user AND uploads.state = 'completed'
	AND NOT uploads.is_protected AND metadata.protect_reason IS NULL
	AND coalesce(links.started_at < @cutoffText, uploads.created_at < @cutoff)
	AND NOT EXISTS (
		SELECT FROM shares
		WHERE shares.user_id = uploads.user_id AND shares.chain_id = links.chain_id
			AND links.sequence BETWEEN shares.first_sequence AND shares.last_sequence
			AND shares.revoked_at IS NULL AND shares.expires_at > now()
	)
ORDER BY links.started_at`

// DeleteUnprotected deletes the videos older than the age, except those that are protected or in
// an active share.
func (s *Service) DeleteUnprotected(ctx context.Context, userID string, olderThanDays int) (api.DeleteUnprotectedResult, error) {
	cutoff := time.Now().UTC().AddDate(0, 0, -olderThanDays)
	return s.deleteSelected(ctx, userID, selectUnprotectedSegmentsSQL, map[string]any{
		"user": userID, "cutoff": cutoff, "cutoffText": timestamp.Format(cutoff),
	})
}

// deleteSelected runs the query under the user's lock, so that no segment can become protected or
// shared between its selection and its deletion.
func (s *Service) deleteSelected(ctx context.Context, userID, query string, params map[string]any) (api.DeleteUnprotectedResult, error) {
	result := api.DeleteUnprotectedResult{SegmentIds: []string{}}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		if err := tx.Raw(query, params).Scan(&result.SegmentIds).Error; err != nil {
			return fmt.Errorf("select segments to delete: %w", err)
		}
		for segmentIDs := range slices.Chunk(result.SegmentIds, deletionBatchSize) {
			freedBytes, err := upload.MarkDeleted(tx, userID, segmentIDs)
			if err != nil {
				return err
			}
			result.FreedBytes += freedBytes
			err = tx.Model(&metadataRow{}).Where("user_id = ? AND segment_id IN ?", userID, segmentIDs).Update("gps_samples", nil).Error
			if err != nil {
				return fmt.Errorf("delete GPS samples: %w", err)
			}
		}
		return nil
	})
	if err != nil {
		return api.DeleteUnprotectedResult{}, err
	}
	return result, s.uploads.RemoveDeletedBlobs(context.WithoutCancel(ctx), userID)
}
