package chain

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
)

// AppendLinks stores the links that are new, all or none, and returns a receipt for every link.
// A link that is already stored gets its original receipt.
func (s *Service) AppendLinks(ctx context.Context, userID, chainID string, links []api.Link) ([]api.LinkReceipt, error) {
	if err := validateBatch(links); err != nil {
		return nil, err
	}
	db := s.db.WithContext(ctx)
	// Links normally continue the chain, which takes one statement. Otherwise the head tells what to
	// insert or why to refuse, and is read again for as long as other requests move it.
	receipts, err := s.insertLinks(db, userID, chainID, links)
	lastNextSequence := -1
	for errors.Is(err, errNotInserted) || errors.Is(err, gorm.ErrDuplicatedKey) {
		head, headErr := findHead(db, chainID)
		if headErr != nil {
			return nil, headErr
		}
		if head.getNextSequence() == lastNextSequence {
			return nil, explainRefusedInsert(db, userID, err)
		}
		lastNextSequence = head.getNextSequence()
		receipts, err = s.appendAfter(db, head, userID, chainID, links)
	}
	return receipts, err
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

// appendAfter takes no lock: insertLinks refuses the links when head is no longer current.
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
	storedLinks, err := FindLinks(db, chainID, links[0].Sequence, len(links))
	if err != nil {
		return nil, err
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
