package segment

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/upload"
)

const defaultPageSize = 100

// Segment is everything that the server holds about one linked segment.
type Segment struct {
	api.BackupSegment
	// VideoSizeBytes is the size of the stored video when ContentState is available.
	VideoSizeBytes int64
}

// List returns one page of the user's segments, ordered by chain and sequence.
func (s *Service) List(ctx context.Context, userID string, params api.ListSegmentsParams) (api.SegmentPage, error) {
	db := s.db.WithContext(ctx)
	pageSize := defaultPageSize
	if params.Limit != nil {
		pageSize = *params.Limit
	}
	query := db.Where("user_id = ?", userID).Order("chain_id, sequence").Limit(pageSize + 1)
	if params.TripID != nil {
		query = query.Where("trip_id = ?", *params.TripID)
	}
	if params.Cursor != nil {
		chainID, sequence, err := parseCursor(*params.Cursor)
		if err != nil {
			return api.SegmentPage{}, err
		}
		query = query.Where("(chain_id, sequence) > (?, ?)", chainID, sequence)
	}
	var links []chain.Link
	if err := query.Find(&links).Error; err != nil {
		return api.SegmentPage{}, fmt.Errorf("list links: %w", err)
	}

	var page api.SegmentPage
	if len(links) > pageSize {
		links = links[:pageSize]
		page.NextCursor = new(formatCursor(links[pageSize-1]))
	}
	segments, err := Load(db, userID, links)
	if err != nil {
		return api.SegmentPage{}, err
	}
	page.Segments = make([]api.BackupSegment, len(segments))
	for i, segment := range segments {
		page.Segments[i] = segment.BackupSegment
	}
	return page, nil
}

func formatCursor(link chain.Link) string {
	return fmt.Sprintf("%s_%d", link.ChainID, link.Sequence)
}

func parseCursor(cursor string) (chainID string, sequence int64, err error) {
	chainText, sequenceText, _ := strings.Cut(cursor, "_")
	parsedID, idErr := uuid.Parse(chainText)
	sequence, sequenceErr := strconv.ParseInt(sequenceText, 10, 32)
	if idErr != nil || sequenceErr != nil {
		return "", 0, problem.NewInvalidField("cursor", "expected the nextCursor of a previous page")
	}
	return parsedID.String(), sequence, nil
}

// Load returns the segment of each of the user's links, in the same order.
func Load(db *gorm.DB, userID string, links []chain.Link) ([]Segment, error) {
	segments := make([]Segment, len(links))
	segmentIDs := make([]string, len(links))
	segmentsByID := make(map[string]*Segment, len(links))
	for i, link := range links {
		segments[i].BackupSegment = api.BackupSegment{ChainID: link.ChainID, Link: link.Link, Receipt: link.Receipt, ContentState: api.ContentStateNone}
		segmentIDs[i] = link.ID
		segmentsByID[link.ID] = &segments[i]
	}

	var (
		metadataRows []metadataRow
		uploads      []upload.Upload
		tombstones   []upload.Tombstone
	)
	for _, rows := range []any{&metadataRows, &uploads, &tombstones} {
		if err := db.Find(rows, "user_id = ? AND segment_id IN ?", userID, segmentIDs).Error; err != nil {
			return nil, fmt.Errorf("load %T: %w", rows, err)
		}
	}
	for _, row := range metadataRows {
		segmentsByID[row.SegmentID].Metadata = new(api.SegmentMetadata(row.Fields))
	}
	for _, video := range uploads {
		if segment := segmentsByID[video.SegmentID]; video.State == upload.StateCompleted && video.Sha256 == segment.Link.Sha256 {
			segment.ContentState = api.ContentStateAvailable
			segment.VideoSizeBytes = video.SizeBytes
		}
	}
	for _, tombstone := range tombstones {
		segmentsByID[tombstone.SegmentID].ContentState = api.ContentStateDeleted
	}
	return segments, nil
}
