package chain

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
)

const (
	maxLinksPerDay = 50_000
	day            = 24 * time.Hour
)

// AppendLinks stores the links that are new, all or none, and returns a receipt for every link.
// A link that is already stored gets its original receipt.
func (s *Service) AppendLinks(ctx context.Context, userID, chainID string, links []api.Link) ([]api.LinkReceipt, error) {
	if err := validateBatch(links); err != nil {
		return nil, err
	}
	db := s.db.WithContext(ctx)
	lastNextSequence := -1
	for {
		head, err := findHead(db, chainID)
		if err != nil {
			return nil, err
		}
		// The insert failed although no other request extended the chain, so an id is the duplicate.
		if head.getNextSequence() == lastNextSequence {
			return nil, problem.NewForField(api.ProblemCodeChainFork, "links", "a link's id is already stored at another position")
		}
		lastNextSequence = head.getNextSequence()
		receipts, err := s.appendAfter(db, head, userID, chainID, links)
		if !errors.Is(err, gorm.ErrDuplicatedKey) {
			return receipts, err
		}
	}
}

func validateBatch(links []api.Link) error {
	for i, link := range links {
		linkHash, err := ComputeLinkHash(link)
		switch {
		case err != nil:
			return err
		case linkHash != link.LinkHash:
			return problem.NewForField(api.ProblemCodeLinkHashMismatch, formatField(i, "linkHash"), "the link's fields hash to %s", linkHash)
		case i == 0:
		case link.Sequence != links[i-1].Sequence+1:
			return problem.NewInvalidField(formatField(i, "sequence"), "expected %d, received %d", links[i-1].Sequence+1, link.Sequence)
		case link.PrevLinkHash != links[i-1].LinkHash:
			return newForkError(i, "prevLinkHash", links[i-1].LinkHash)
		}
	}
	return nil
}

func formatField(linkIndex int, name string) string {
	return fmt.Sprintf("links.%d.%s", linkIndex, name)
}

func newForkError(linkIndex int, name, expectedHash string) error {
	return problem.NewForField(api.ProblemCodeChainFork, formatField(linkIndex, name), "expected %s", expectedHash)
}

// chainHead is the last stored link. For an empty chain it is the position before sequence 0.
type chainHead struct {
	UserID   string
	Sequence int
	LinkHash string
}

func (h chainHead) getNextSequence() int {
	return h.Sequence + 1
}

func findHead(db *gorm.DB, chainID string) (chainHead, error) {
	var heads []chainHead
	err := db.Raw("SELECT user_id, sequence, link_hash FROM links WHERE chain_id = ? ORDER BY sequence DESC LIMIT 1", chainID).Scan(&heads).Error
	if err != nil {
		return chainHead{}, fmt.Errorf("find head of chain %s: %w", chainID, err)
	}
	if len(heads) == 0 {
		return chainHead{Sequence: -1, LinkHash: GenesisHash}, nil
	}
	return heads[0], nil
}

// appendAfter takes no lock: the primary key rejects the insert when head is no longer current.
func (s *Service) appendAfter(db *gorm.DB, head chainHead, userID, chainID string, links []api.Link) ([]api.LinkReceipt, error) {
	isEmpty := head.getNextSequence() == 0
	if !isEmpty && head.UserID != userID {
		return nil, problem.New(api.ProblemCodeNotFound, "chain %s does not exist", chainID)
	}
	if links[0].Sequence > head.getNextSequence() {
		gap := problem.New(api.ProblemCodeChainGap, "expected sequence %d, received %d", head.getNextSequence(), links[0].Sequence)
		if !isEmpty {
			gap.Head = &api.ChainHead{Sequence: head.Sequence, LinkHash: head.LinkHash}
		}
		return nil, gap
	}
	storedCount := min(len(links), head.getNextSequence()-links[0].Sequence)
	receipts, err := findReceipts(db, chainID, links[:storedCount])
	if err != nil || storedCount == len(links) {
		return receipts, err
	}
	if links[storedCount].PrevLinkHash != head.LinkHash {
		return nil, newForkError(storedCount, "prevLinkHash", head.LinkHash)
	}
	newReceipts, err := s.insertLinks(db, userID, chainID, links[storedCount:])
	return append(receipts, newReceipts...), err
}

// findReceipts returns the receipts of links whose sequences are already stored.
func findReceipts(db *gorm.DB, chainID string, links []api.Link) ([]api.LinkReceipt, error) {
	if len(links) == 0 {
		return nil, nil
	}
	var storedLinks []Link
	err := db.Order("sequence").Limit(len(links)).Find(&storedLinks, "chain_id = ? AND sequence >= ?", chainID, links[0].Sequence).Error
	if err != nil {
		return nil, fmt.Errorf("find links of chain %s: %w", chainID, err)
	}
	receipts := make([]api.LinkReceipt, len(storedLinks))
	for i, stored := range storedLinks {
		if stored.LinkHash != links[i].LinkHash {
			return nil, newForkError(i, "linkHash", stored.LinkHash)
		}
		receipts[i] = toLinkReceipt(stored)
	}
	return receipts, nil
}

func toLinkReceipt(link Link) api.LinkReceipt {
	return api.LinkReceipt{Sequence: link.Sequence, KeyID: link.KeyID, ReceivedAt: link.ReceivedAt, Signature: link.Signature}
}

// One statement, so one round trip and atomic. It inserts nothing when the user has reached the
// daily limit or is being deleted.
const insertLinksSQL = `
WITH counted_user AS (
	UPDATE users SET
		link_count = CASE WHEN link_count_date = @date THEN link_count ELSE 0 END + @count,
		link_count_date = @date
	WHERE id = @user AND deletion_started_at IS NULL
		AND CASE WHEN link_count_date = @date THEN link_count ELSE 0 END + @count <= @limit
	RETURNING id
)
INSERT INTO links (user_id, chain_id, sequence, id, trip_id, index, started_at, duration_ms, sha256,
	gps_digest, prev_link_hash, link_hash, key_id, received_at, signature)
SELECT counted_user.id, link.*
FROM counted_user, json_to_recordset(@links) AS link("ChainID" uuid, sequence integer, id uuid,
	"tripId" uuid, index integer, "startedAt" text, "durationMs" integer, sha256 text, "gpsDigest" text,
	"prevLinkHash" text, "linkHash" text, "keyId" text, "receivedAt" text, signature text)`

func (s *Service) insertLinks(db *gorm.DB, userID, chainID string, links []api.Link) ([]api.LinkReceipt, error) {
	receivedAt := time.Now().UTC()
	rows := make([]Link, len(links))
	receipts := make([]api.LinkReceipt, len(links))
	for i, link := range links {
		receipt, err := s.signer.SignReceipt(chainID, link, receivedAt)
		if err != nil {
			return nil, err
		}
		rows[i] = Link{Link: link, Receipt: receipt, ChainID: chainID}
		receipts[i] = toLinkReceipt(rows[i])
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return nil, fmt.Errorf("encode links: %w", err)
	}
	result := db.Exec(insertLinksSQL, map[string]any{
		"user": userID, "date": receivedAt.Format(time.DateOnly), "count": len(links), "limit": maxLinksPerDay, "links": string(encodedRows),
	})
	if result.Error != nil {
		return nil, fmt.Errorf("insert links of chain %s: %w", chainID, result.Error)
	}
	if result.RowsAffected == 0 {
		refusal := problem.New(api.ProblemCodeRateLimited, "more than %d new links in one UTC day", maxLinksPerDay)
		refusal.RetryAfter = receivedAt.Truncate(day).Add(day).Sub(receivedAt)
		return nil, refusal
	}
	return receipts, nil
}
