// Package chain stores the links of hash chains and signs a receipt for each.
package chain

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"roadseal/server/api"
)

// Link is a stored link with its receipt. It never changes. A chain belongs to the user of its links.
type Link struct {
	api.Link
	api.Receipt
	ChainID string
	UserID  string
}

// Service implements the chain operations.
type Service struct {
	db     *gorm.DB
	signer *Signer
}

// NewService records the signer's public key, so that its receipts stay verifiable after rotation.
func NewService(ctx context.Context, db *gorm.DB, signer *Signer) (*Service, error) {
	if err := db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(new(signer.Key())).Error; err != nil {
		return nil, fmt.Errorf("record receipt key: %w", err)
	}
	return &Service{db: db, signer: signer}, nil
}

// ListKeys returns every key that has been in use, oldest first.
func (s *Service) ListKeys(ctx context.Context) ([]api.ReceiptKey, error) {
	var keys []api.ReceiptKey
	if err := s.db.WithContext(ctx).Order("created_at").Find(&keys).Error; err != nil {
		return nil, fmt.Errorf("list receipt keys: %w", err)
	}
	return keys, nil
}

// FindLinks returns at most linkCount links of the chain, in order from firstSequence.
func FindLinks(db *gorm.DB, chainID string, firstSequence, linkCount int) ([]Link, error) {
	var links []Link
	if err := db.Order("sequence").Limit(linkCount).Find(&links, "chain_id = ? AND sequence >= ?", chainID, firstSequence).Error; err != nil {
		return nil, fmt.Errorf("find links of chain %s: %w", chainID, err)
	}
	return links, nil
}
