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

const (
	hashChunkBytes = 64 << 10
	// How far hashing may lag behind reading. Chunks are taken from the pool only while they wait,
	// so a slow upload holds none.
	maxPendingHashChunks = 16
)

var hashChunks = sync.Pool{New: func() any { return new(hashChunk) }}

type hashChunk struct {
	buffer [hashChunkBytes]byte
	length int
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

// blockReader passes a block's content to a blob store, and hashes it on another goroutine so that
// hashing overlaps with the write. It delivers the last bytes only when the content ends exactly
// there, so a store never completes a blob of the wrong length.
type blockReader struct {
	block         Block
	expectedBytes int64
	pendingChunks chan *hashChunk
	hashing       sync.WaitGroup

	// An HTTP transport can still be reading when a failed S3 request has returned.
	mutex         sync.Mutex
	receivedBytes int64
	err           error
}

func newBlockReader(block Block, expectedBytes int64, digest hash.Hash) *blockReader {
	reader := &blockReader{block: block, expectedBytes: expectedBytes, pendingChunks: make(chan *hashChunk, maxPendingHashChunks)}
	reader.hashing.Go(func() {
		for chunk := range reader.pendingChunks {
			digest.Write(chunk.buffer[:chunk.length])
			hashChunks.Put(chunk)
		}
	})
	return reader
}

func (r *blockReader) Read(buffer []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err != nil {
		return 0, r.err
	}
	byteCount, err := r.block.Content.Read(buffer[:min(len(buffer), hashChunkBytes)])
	r.receivedBytes += int64(byteCount)
	if r.err = r.checkProgress(err); r.err != nil && !errors.Is(r.err, io.EOF) {
		return 0, r.err
	}
	chunk := hashChunks.Get().(*hashChunk)
	chunk.length = copy(chunk.buffer[:], buffer[:byteCount])
	r.pendingChunks <- chunk
	return byteCount, r.err
}

// checkProgress returns nil while more content is due, and io.EOF when it has ended correctly.
func (r *blockReader) checkProgress(readErr error) error {
	if readErr == nil && r.receivedBytes >= r.expectedBytes {
		var extraBytes int64
		extraBytes, readErr = io.CopyN(io.Discard, r.block.Content, 1)
		r.receivedBytes += extraBytes
	}
	hasEnded := errors.Is(readErr, io.EOF) || errors.Is(readErr, io.ErrUnexpectedEOF)
	switch {
	case r.receivedBytes > r.expectedBytes, hasEnded && r.receivedBytes < r.expectedBytes:
		return newLengthError(r.block.Index, r.expectedBytes, r.receivedBytes)
	case hasEnded:
		return io.EOF
	case readErr != nil:
		return problem.NewBodyReadError(readErr)
	default:
		return nil
	}
}

// finish waits until the digest covers everything read, and returns any fault of the content.
func (r *blockReader) finish() error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	contentErr := r.err
	r.err = io.ErrClosedPipe
	close(r.pendingChunks)
	r.hashing.Wait()
	if errors.Is(contentErr, io.EOF) {
		return nil
	}
	return contentErr
}

func newLengthError(blockIndex int, expectedBytes, receivedBytes int64) error {
	return problem.NewInvalidField("body", "block %d: expected %d bytes, received %d", blockIndex, expectedBytes, receivedBytes)
}
