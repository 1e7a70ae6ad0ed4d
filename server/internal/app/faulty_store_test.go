package app_test

import (
	"context"
	"errors"
	"io"
	"sync/atomic"
	"syscall"
	"testing/iotest"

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

func (s *faultyStore) Put(ctx context.Context, key string, content io.Reader, sizeBytes int64) error {
	if s.isFull.Load() {
		content = io.MultiReader(io.LimitReader(content, sizeBytes/2), iotest.ErrReader(syscall.ENOSPC))
	}
	pause := s.nextPause.Swap(nil)
	pause.waitAt(beforeWrite)
	defer pause.waitAt(afterWrite)
	return s.Store.Put(ctx, key, content, sizeBytes)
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
