package upload

import (
	"context"
	"errors"
	"fmt"
	"io"

	"roadseal/server/api"
	"roadseal/server/internal/blob"
	"roadseal/server/internal/problem"
)

// Content reads a completed upload across its blocks, with at most one blob open.
type Content struct {
	// Sha256 is the hash that was verified when the upload completed.
	Sha256 string

	ctx       context.Context // Read has no parameter for it.
	blobs     blob.Store
	upload    Upload
	offset    int64
	openBlock io.ReadCloser
	readErr   error
}

// OpenContent returns the segment's video, not_found or segment_deleted. The caller must close it.
func (s *Service) OpenContent(ctx context.Context, userID, segmentID string) (*Content, error) {
	db := s.db.WithContext(ctx)
	var upload Upload
	result := db.Find(&upload, "user_id = ? AND segment_id = ? AND state = ?", userID, segmentID, StateCompleted)
	if result.Error != nil {
		return nil, fmt.Errorf("find upload of segment %s: %w", segmentID, result.Error)
	}
	if result.RowsAffected > 0 {
		return newContent(ctx, s.blobs, upload), nil
	}
	if err := CheckNotDeleted(db, userID, segmentID); err != nil {
		return nil, err
	}
	return nil, problem.New(api.ProblemCodeNotFound, "segment %s has no completed upload", segmentID)
}

func newContent(ctx context.Context, blobs blob.Store, upload Upload) *Content {
	return &Content{Sha256: upload.Sha256, ctx: ctx, blobs: blobs, upload: upload}
}

// Read implements io.Reader.
func (c *Content) Read(buffer []byte) (int, error) {
	if c.offset >= c.upload.SizeBytes {
		return 0, io.EOF
	}
	byteCount, err := c.readBlock(buffer)
	if err != nil {
		c.readErr = fmt.Errorf("read upload %s at offset %d: %w", c.upload.ID, c.offset, err)
	}
	return byteCount, c.readErr
}

func (c *Content) readBlock(buffer []byte) (int, error) {
	blockIndex, blockOffset := int(c.offset/BlockSizeBytes), c.offset%BlockSizeBytes
	if c.openBlock == nil {
		block, err := c.blobs.Open(c.ctx, c.upload.BlockKeys[blockIndex], blockOffset)
		if err != nil {
			return 0, err
		}
		c.openBlock = block
	}
	remainingBytes := c.upload.getBlockSizeBytes(blockIndex) - blockOffset
	byteCount, err := c.openBlock.Read(buffer[:min(int64(len(buffer)), remainingBytes)])
	c.offset += int64(byteCount)
	if int64(byteCount) == remainingBytes {
		return byteCount, c.closeBlock()
	}
	if errors.Is(err, io.EOF) {
		return byteCount, fmt.Errorf("block %d is truncated", blockIndex)
	}
	return byteCount, err
}

// Seek implements io.Seeker.
func (c *Content) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += c.offset
	case io.SeekEnd:
		offset += c.upload.SizeBytes
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek to negative offset %d", offset)
	}
	c.offset = offset
	return offset, c.closeBlock()
}

// Close also returns the error of a failed Read, which http.ServeContent discards.
func (c *Content) Close() error {
	return errors.Join(c.readErr, c.closeBlock())
}

func (c *Content) closeBlock() error {
	if c.openBlock == nil {
		return nil
	}
	block := c.openBlock
	c.openBlock = nil
	return block.Close()
}
