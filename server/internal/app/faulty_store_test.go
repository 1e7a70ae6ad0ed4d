package app_test

import (
	"context"
	"errors"
	"io"
	"sync/atomic"
	"syscall"

	"roadseal/server/internal/blob"
)

// faultyStore is a real store whose calls a test can fail or pause.
type faultyStore struct {
	blob.Store
	isFull            atomic.Bool
	isDeletionFailing atomic.Bool
	nextPause         atomic.Pointer[putPause]
}

type pausePoint int

const (
	beforeWrite pausePoint = iota
	afterWrite
)

type putPause struct {
	point   pausePoint
	reached chan struct{}
	resumed chan struct{}
}

// pauseNextPut stops the next Put at the point, until the test closes resumed.
func (s *faultyStore) pauseNextPut(point pausePoint) *putPause {
	pause := &putPause{point: point, reached: make(chan struct{}), resumed: make(chan struct{})}
	s.nextPause.Store(pause)
	return pause
}

func (p *putPause) waitAt(point pausePoint) {
	if p != nil && p.point == point {
		close(p.reached)
		<-p.resumed
	}
}

func (s *faultyStore) Put(ctx context.Context, key string, content io.WriterTo, sizeBytes int64) error {
	if s.isFull.Load() {
		content = fullDiskContent{content: content}
	}
	pause := s.nextPause.Swap(nil)
	pause.waitAt(beforeWrite)
	defer pause.waitAt(afterWrite)
	return s.Store.Put(ctx, key, content, sizeBytes)
}

// fullDiskContent makes the first write to the store succeed only in part.
type fullDiskContent struct {
	content     io.WriterTo
	destination io.Writer
}

func (c fullDiskContent) WriteTo(destination io.Writer) (int64, error) {
	c.destination = destination
	return c.content.WriteTo(c)
}

func (c fullDiskContent) Write(chunk []byte) (int, error) {
	byteCount, err := c.destination.Write(chunk[:len(chunk)/2])
	return byteCount, errors.Join(err, syscall.ENOSPC)
}

var errStoreUnavailable = errors.New("store unavailable")

func (s *faultyStore) Delete(ctx context.Context, keys ...string) error {
	if s.isDeletionFailing.Load() {
		return errStoreUnavailable
	}
	return s.Store.Delete(ctx, keys...)
}

func (s *faultyStore) DeletePrefix(ctx context.Context, prefix string) error {
	if s.isDeletionFailing.Load() {
		return errStoreUnavailable
	}
	return s.Store.DeletePrefix(ctx, prefix)
}
