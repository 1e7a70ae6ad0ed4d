package upload

import (
	"crypto/sha256"
	"encoding"
	"errors"
	"fmt"
	"hash"
	"io"
	"sync"

	"roadseal/server/internal/problem"
)

// How many chunks hashing may lag behind writing.
const maxPendingChunks = 4

// A slow upload holds a chunk while it waits for the network, so it gets a small one. An upload
// that has just filled a chunk has more data ready, and gets a large one to save system calls.
var (
	smallChunks = newChunkPool(32 << 10)
	largeChunks = newChunkPool(256 << 10)
)

type chunk struct {
	data []byte
	pool *sync.Pool
}

func newChunkPool(capacityBytes int) *sync.Pool {
	pool := new(sync.Pool)
	pool.New = func() any { return &chunk{data: make([]byte, capacityBytes), pool: pool} }
	return pool
}

type resumableDigest interface {
	hash.Hash
	encoding.BinaryMarshaler
	encoding.BinaryUnmarshaler
}

// restoreDigest returns a SHA-256 digest at the marshaled state. An empty state is the initial one.
func restoreDigest(state []byte) (resumableDigest, error) {
	digest := sha256.New().(resumableDigest)
	if len(state) == 0 {
		return digest, nil
	}
	if err := digest.UnmarshalBinary(state); err != nil {
		return nil, fmt.Errorf("restore hash state: %w", err)
	}
	return digest, nil
}

// blockStream writes a block's content to a blob store. Each written chunk then goes to a goroutine
// that hashes it, so hashing overlaps with the next write and with the store's final fsync.
type blockStream struct {
	block         Block
	expectedBytes int64
	receivedBytes int64
	pendingChunks chan *chunk
	hashing       sync.WaitGroup
}

// startBlockStream starts the hashing goroutine, which finishHashing ends.
func startBlockStream(block Block, expectedBytes int64, digest hash.Hash) *blockStream {
	stream := &blockStream{block: block, expectedBytes: expectedBytes, pendingChunks: make(chan *chunk, maxPendingChunks)}
	stream.hashing.Go(func() {
		for written := range stream.pendingChunks {
			digest.Write(written.data)
			written.pool.Put(written)
		}
	})
	return stream
}

// finishHashing returns when the digest covers everything written.
func (s *blockStream) finishHashing() {
	close(s.pendingChunks)
	s.hashing.Wait()
}

// WriteTo implements io.WriterTo.
func (s *blockStream) WriteTo(destination io.Writer) (writtenBytes int64, err error) {
	pool := smallChunks
	for s.receivedBytes < s.expectedBytes {
		next := pool.Get().(*chunk)
		if err := s.readChunk(next); err != nil {
			return writtenBytes, err
		}
		byteCount, err := destination.Write(next.data)
		writtenBytes += int64(byteCount)
		if err != nil {
			return writtenBytes, err
		}
		pool = smallChunks
		if len(next.data) == cap(next.data) {
			pool = largeChunks
		}
		s.pendingChunks <- next
	}
	return writtenBytes, nil
}

// readChunk succeeds for the last chunk only if the content ends exactly there, so that a store
// never completes a blob from content of the wrong length.
func (s *blockStream) readChunk(next *chunk) error {
	byteCount, err := s.block.Content.Read(next.data[:cap(next.data)])
	next.data = next.data[:byteCount]
	s.receivedBytes += int64(byteCount)
	if err == nil && s.receivedBytes == s.expectedBytes {
		var extraBytes int64
		extraBytes, err = io.CopyN(io.Discard, s.block.Content, 1)
		s.receivedBytes += extraBytes
	}
	hasEnded := errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
	switch {
	case s.receivedBytes > s.expectedBytes, hasEnded && s.receivedBytes < s.expectedBytes:
		return newLengthError(s.block.Index, s.expectedBytes, s.receivedBytes)
	case err != nil && !hasEnded:
		return problem.NewBodyReadError(err)
	default:
		return nil
	}
}

func newLengthError(blockIndex int, expectedBytes, receivedBytes int64) error {
	return problem.NewInvalidField("body", "block %d: expected %d bytes, received %d", blockIndex, expectedBytes, receivedBytes)
}
