package blob

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"roadseal/server/internal/config"
)

// S3Store keeps each object in an S3-compatible bucket.
type S3Store struct {
	client *minio.Client
	bucket string
}

// NewS3Client returns a client of the endpoint.
func NewS3Client(settings config.S3) (*minio.Client, error) {
	endpoint, err := url.Parse(settings.Endpoint)
	if err != nil {
		return nil, fmt.Errorf("parse S3_ENDPOINT: %w", err)
	}
	return minio.New(endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(settings.AccessKeyID, settings.SecretAccessKey, ""),
		Secure: endpoint.Scheme == "https",
		Region: settings.Region,
	})
}

// NewS3Store returns a store after checking that its bucket exists.
func NewS3Store(ctx context.Context, settings config.S3) (*S3Store, error) {
	client, err := NewS3Client(settings)
	if err != nil {
		return nil, err
	}
	exists, err := client.BucketExists(ctx, settings.Bucket)
	if err != nil {
		return nil, fmt.Errorf("check S3_BUCKET %q: %w", settings.Bucket, err)
	}
	if !exists {
		return nil, fmt.Errorf("S3_BUCKET %q does not exist", settings.Bucket)
	}
	return &S3Store{client: client, bucket: settings.Bucket}, nil
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key string, content io.WriterTo, sizeBytes int64) error {
	reader, writer := io.Pipe()
	putResult := make(chan error, 1)
	go func() {
		_, err := s.client.PutObject(ctx, s.bucket, key, reader, sizeBytes, minio.PutObjectOptions{DisableMultipart: true})
		reader.CloseWithError(err)
		putResult <- err
	}()
	writeErr := writeContent(writer, content, sizeBytes)
	writer.CloseWithError(writeErr)
	if err := errors.Join(writeErr, <-putResult); err != nil {
		return fmt.Errorf("put %s: %w", key, err)
	}
	return nil
}

// Open implements Store.
func (s *S3Store) Open(ctx context.Context, key string, offset int64) (io.ReadCloser, error) {
	var options minio.GetObjectOptions
	if offset > 0 {
		if err := options.SetRange(offset, 0); err != nil {
			return nil, err
		}
	}
	// Core sends the request at once, whereas Client defers it, and its error, to the first read.
	content, _, _, err := minio.Core{Client: s.client}.GetObject(ctx, s.bucket, key, options)
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open %s: %w", key, err)
	}
	return content, nil
}

// Delete implements Store.
func (s *S3Store) Delete(ctx context.Context, keys ...string) error {
	objects := func(yield func(minio.ObjectInfo) bool) {
		for _, key := range keys {
			if !yield(minio.ObjectInfo{Key: key}) {
				return
			}
		}
	}
	results, err := s.client.RemoveObjectsWithIter(ctx, s.bucket, objects, minio.RemoveObjectsOptions{})
	if err != nil {
		return fmt.Errorf("delete %d objects: %w", len(keys), err)
	}
	for result := range results {
		if result.Err != nil {
			return fmt.Errorf("delete %s: %w", result.ObjectName, result.Err)
		}
	}
	return ctx.Err()
}

// DeletePrefix implements Store.
func (s *S3Store) DeletePrefix(ctx context.Context, prefix string) error {
	var keys []string
	err := s.walkPrefix(ctx, prefix+"/", func(key string) error {
		keys = append(keys, key)
		return nil
	})
	if err != nil {
		return err
	}
	return s.Delete(ctx, keys...)
}

// WalkKeys implements Store.
func (s *S3Store) WalkKeys(ctx context.Context, visit func(key string) error) error {
	return s.walkPrefix(ctx, "", visit)
}

func (s *S3Store) walkPrefix(ctx context.Context, prefix string, visit func(key string) error) error {
	for object := range s.client.ListObjectsIter(ctx, s.bucket, minio.ListObjectsOptions{Prefix: prefix, Recursive: true}) {
		if object.Err != nil {
			return fmt.Errorf("list prefix %q: %w", prefix, object.Err)
		}
		if err := visit(object.Key); err != nil {
			return err
		}
	}
	// The iterator ends without an error when ctx is canceled.
	return ctx.Err()
}
