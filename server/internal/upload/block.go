package upload

import (
	"context"
	"encoding/hex"
	"fmt"
	"io"
	"slices"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
)

// Block is one block as it arrives.
type Block struct {
	Index   int
	Content io.Reader
	// SizeBytes is the declared length of Content, or -1 when it is unknown.
	SizeBytes int64
}

// WriteBlock stores the upload's next block durably and then records it. A block that is already
// stored changes nothing. No database connection is held while the content is read.
func (s *Service) WriteBlock(ctx context.Context, userID, uploadID string, block Block) (Upload, error) {
	upload, err := s.Get(ctx, userID, uploadID)
	if err != nil {
		return Upload{}, err
	}
	if err := checkBlock(upload, block); err != nil {
		return Upload{}, err
	}
	if block.Index < upload.BlocksDone() {
		return upload, nil
	}

	// A stored blob is recorded or removed even when the client disconnects.
	ctx = context.WithoutCancel(ctx)
	key := upload.generateBlockKey(block.Index)
	updated := upload
	updated.BlockKeys = append(slices.Clone(upload.BlockKeys), key)
	if updated.HashState, err = s.storeBlock(ctx, upload, block, key); err != nil {
		return Upload{}, err
	}
	isSwapped, err := s.compareAndSwap(ctx, upload, updated)
	if err != nil {
		// The update may have committed, so the blob stays. The cleanup job removes it if not.
		return Upload{}, err
	}
	if isSwapped {
		return updated, nil
	}
	if err := s.blobs.Delete(ctx, key); err != nil {
		return Upload{}, fmt.Errorf("delete superseded block: %w", err)
	}
	return s.Get(ctx, userID, uploadID)
}

func checkBlock(upload Upload, block Block) error {
	if block.Index >= upload.TotalBlocks() {
		return problem.NewInvalidField("n", "block %d is past totalBlocks %d", block.Index, upload.TotalBlocks())
	}
	if block.Index > upload.BlocksDone() {
		return problem.NewForField(api.ProblemCodeBlockOutOfOrder, "n", "block %d is past blocksDone %d", block.Index, upload.BlocksDone())
	}
	if expectedBytes := upload.getBlockSizeBytes(block.Index); block.SizeBytes >= 0 && block.SizeBytes != expectedBytes {
		return newLengthError(block.Index, expectedBytes, block.SizeBytes)
	}
	return nil
}

// storeBlock writes the blob and returns the hash state that includes it.
func (s *Service) storeBlock(ctx context.Context, upload Upload, block Block, key string) ([]byte, error) {
	digest, err := restoreDigest(upload.HashState)
	if err != nil {
		return nil, err
	}
	sizeBytes := upload.getBlockSizeBytes(block.Index)
	stream := startBlockStream(block, sizeBytes, digest)
	err = s.blobs.Put(ctx, key, stream, sizeBytes)
	stream.finishHashing()
	if err != nil {
		return nil, fmt.Errorf("store block %d of upload %s: %w", block.Index, upload.ID, err)
	}
	return digest.MarshalBinary()
}

// compareAndSwap stores updated only if the row still matches expected. Keys are never reused, so
// the last one identifies the whole list of blocks and the hash state that goes with it.
func (s *Service) compareAndSwap(ctx context.Context, expected, updated Upload) (bool, error) {
	lastKey := ""
	if expected.BlocksDone() > 0 {
		lastKey = expected.BlockKeys[expected.BlocksDone()-1]
	}
	result := s.db.WithContext(ctx).Model(&Upload{ID: expected.ID}).
		Where("state = ? AND coalesce(block_keys ->> -1, '') = ? AND "+ownerIsActive, expected.State, lastKey).
		Select("state", "block_keys", "hash_state", "updated_at").Updates(&updated)
	if result.Error != nil {
		return false, fmt.Errorf("update upload %s: %w", expected.ID, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// Complete compares the stored hash state with the declared hash, without reading a blob. On a
// mismatch it discards the blocks, so that the client can send them again.
func (s *Service) Complete(ctx context.Context, userID, uploadID string) (Upload, error) {
	for {
		upload, err := s.Get(ctx, userID, uploadID)
		if err != nil || upload.State == StateCompleted {
			return upload, err
		}
		if upload.BlocksDone() < upload.TotalBlocks() {
			return Upload{}, problem.New(api.ProblemCodeUploadIncomplete, "blocksDone is %d of %d", upload.BlocksDone(), upload.TotalBlocks())
		}
		digest, err := restoreDigest(upload.HashState)
		if err != nil {
			return Upload{}, err
		}
		actualHash := hex.EncodeToString(digest.Sum(nil))
		updated := upload
		if actualHash == upload.Sha256 {
			updated.State = StateCompleted
		} else {
			updated.BlockKeys, updated.HashState = []string{}, []byte{}
		}
		isSwapped, err := s.compareAndSwap(ctx, upload, updated)
		switch {
		case err != nil:
			return Upload{}, err
		case !isSwapped:
			continue
		case updated.State == StateCompleted:
			return updated, nil
		}
		if err := s.blobs.Delete(context.WithoutCancel(ctx), upload.BlockKeys...); err != nil {
			return Upload{}, fmt.Errorf("delete mismatched blocks of upload %s: %w", upload.ID, err)
		}
		return Upload{}, problem.New(api.ProblemCodeHashMismatch, "expected sha256 %s, received %s", upload.Sha256, actualHash)
	}
}
