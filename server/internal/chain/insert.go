package chain

import (
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/account"
	"roadseal/server/internal/problem"
)

const (
	maxLinksPerDay = 50_000
	day            = 24 * time.Hour
)

var errNotInserted = errors.New("a condition of the insert does not hold")

// One statement, so one round trip and atomic. It inserts nothing unless the links continue the
// user's chain, the user stays within the daily limit, and the user is not being deleted.
const insertLinksSQL = `
WITH counted_user AS (
	UPDATE users SET
		link_count = CASE WHEN link_count_date = @date THEN link_count ELSE 0 END + @count,
		link_count_date = @date
	WHERE id = @user AND deletion_started_at IS NULL
		AND CASE WHEN link_count_date = @date THEN link_count ELSE 0 END + @count <= @limit
		AND coalesce((
			SELECT user_id = @user AND sequence = @prevSequence AND link_hash = @prevLinkHash
			FROM links WHERE chain_id = @chain ORDER BY sequence DESC LIMIT 1
		), @startsChain)
	RETURNING id
)
INSERT INTO links (user_id, chain_id, sequence, id, trip_id, index, started_at, duration_ms, sha256,
	gps_digest, prev_link_hash, link_hash, key_id, received_at, signature)
SELECT counted_user.id, link.*
FROM counted_user, json_to_recordset(@links) AS link("ChainID" uuid, sequence integer, id uuid,
	"tripId" uuid, index integer, "startedAt" text, "durationMs" integer, sha256 text, "gpsDigest" text,
	"prevLinkHash" text, "linkHash" text, "keyId" text, "receivedAt" text, signature text)`

// insertLinks signs and stores all the links or none. It returns errNotInserted when a condition of
// insertLinksSQL fails, and gorm.ErrDuplicatedKey for a stored id or a concurrent insert.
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
	first := links[0]
	result := db.Exec(insertLinksSQL, map[string]any{
		"user":         userID,
		"date":         receivedAt.Format(time.DateOnly),
		"count":        len(links),
		"limit":        maxLinksPerDay,
		"chain":        chainID,
		"prevSequence": first.Sequence - 1,
		"prevLinkHash": first.PrevLinkHash,
		"startsChain":  first.Sequence == 0 && first.PrevLinkHash == GenesisHash,
		"links":        string(encodedRows),
	})
	if result.Error != nil {
		return nil, fmt.Errorf("insert links of chain %s: %w", chainID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errNotInserted
	}
	return receipts, nil
}

// explainRefusedInsert returns the problem for links that were refused although they continue the chain.
func explainRefusedInsert(db *gorm.DB, userID string, insertErr error) error {
	if errors.Is(insertErr, gorm.ErrDuplicatedKey) {
		return problem.NewForField(api.ProblemCodeChainFork, "links", "a link's id is already stored at another position")
	}
	if _, err := account.LockUser(db, userID); err != nil {
		return err
	}
	refusal := problem.New(api.ProblemCodeRateLimited, "more than %d new links in one UTC day", maxLinksPerDay)
	refusal.RetryAfter = time.Until(time.Now().Truncate(day).Add(day))
	return refusal
}
