// Package blob stores immutable objects on disk or in an S3-compatible bucket.
package blob

import (
	"context"
	"errors"
	"fmt"
	"io"

	"roadseal/server/internal/config"
)

// ErrNotFound reports that no object has the key.
var ErrNotFound = errors.New("blob not found")

// Store holds objects under keys of the form "prefix/name". Each key is written at most once.
type Store interface {
	// Put stores content, which must write exactly sizeBytes. The object is durable when Put
	// returns nil. An error of content is returned wrapped, and leaves no object.
	Put(ctx context.Context, key string, content io.WriterTo, sizeBytes int64) error
	// Open returns the object's bytes from offset to its end.
	Open(ctx context.Context, key string, offset int64) (io.ReadCloser, error)
	// Delete removes the objects. An absent object is not an error.
	Delete(ctx context.Context, keys ...string) error
	// DeletePrefix removes every object whose key starts with prefix + "/".
	DeletePrefix(ctx context.Context, prefix string) error
	// WalkKeys calls visit with each key, and stops at the first error.
	WalkKeys(ctx context.Context, visit func(key string) error) error
}

func writeContent(destination io.Writer, content io.WriterTo, sizeBytes int64) error {
	writtenBytes, err := content.WriteTo(destination)
	if err == nil && writtenBytes != sizeBytes {
		return fmt.Errorf("expected %d bytes, received %d", sizeBytes, writtenBytes)
	}
	return err
}

// NewStore returns the store that the settings select.
func NewStore(ctx context.Context, settings config.Storage) (Store, error) {
	if settings.BlobDirectory != "" {
		return NewDiskStore(settings.BlobDirectory)
	}
	return NewS3Store(ctx, settings.S3)
}
