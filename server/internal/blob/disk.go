package blob

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"sync"
	"syscall"
)

// DiskStore keeps each object in one file, in a directory named after its prefix.
type DiskStore struct {
	root string
	// Held while a prefix directory is created, so that no Put returns before its directory is durable.
	directoryMutex sync.Mutex
}

// NewDiskStore returns a store in the root directory, which it creates when absent.
func NewDiskStore(root string) (*DiskStore, error) {
	if err := os.MkdirAll(root, 0o700); err != nil {
		return nil, fmt.Errorf("create BLOB_DIRECTORY: %w", err)
	}
	return &DiskStore{root: root}, nil
}

func (s *DiskStore) getPath(key string) string {
	return filepath.Join(s.root, filepath.FromSlash(key))
}

// Put implements Store. It needs no temporary file: a key is unique and is referenced only after
// Put returns, so a crash leaves at most an unreferenced file.
func (s *DiskStore) Put(ctx context.Context, key string, content io.WriterTo, sizeBytes int64) error {
	path := s.getPath(key)
	if err := s.createDirectory(filepath.Dir(path)); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	// The directory entry becomes durable while the content is still arriving.
	directorySynced := make(chan error, 1)
	go func() { directorySynced <- syncDirectory(filepath.Dir(path)) }()

	if err := errors.Join(writeAndSync(file, content, sizeBytes), file.Close(), <-directorySynced); err != nil {
		return errors.Join(fmt.Errorf("write %s: %w", path, err), s.Delete(ctx, key))
	}
	return nil
}

func (s *DiskStore) createDirectory(path string) error {
	s.directoryMutex.Lock()
	defer s.directoryMutex.Unlock()
	err := os.Mkdir(path, 0o700)
	if errors.Is(err, fs.ErrExist) {
		return nil
	}
	if err != nil {
		return err
	}
	return syncDirectory(s.root)
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func writeAndSync(file *os.File, content io.WriterTo, sizeBytes int64) error {
	if err := writeContent(&writebackWriter{file: file}, content, sizeBytes); err != nil {
		return err
	}
	return file.Sync()
}

// Open implements Store.
func (s *DiskStore) Open(_ context.Context, key string, offset int64) (io.ReadCloser, error) {
	file, err := os.Open(s.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("open %s: %w", key, ErrNotFound)
	}
	if err != nil {
		return nil, err
	}
	if _, err := file.Seek(offset, io.SeekStart); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

// Delete implements Store.
func (s *DiskStore) Delete(_ context.Context, keys ...string) error {
	for _, key := range keys {
		if err := os.Remove(s.getPath(key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// DeletePrefix implements Store.
func (s *DiskStore) DeletePrefix(ctx context.Context, prefix string) error {
	for ctx.Err() == nil {
		// A concurrent Put can add a file between the listing and the removal of the directory.
		if err := os.RemoveAll(s.getPath(prefix)); !errors.Is(err, syscall.ENOTEMPTY) {
			return errors.Join(err, syncDirectory(s.root))
		}
	}
	return ctx.Err()
}

// WalkKeys implements Store.
func (s *DiskStore) WalkKeys(_ context.Context, visit func(key string) error) error {
	return fs.WalkDir(os.DirFS(s.root), ".", func(key string, entry fs.DirEntry, err error) error {
		switch {
		// A concurrent DeletePrefix removed the directory.
		case errors.Is(err, fs.ErrNotExist):
			return nil
		case err != nil:
			return err
		// Present, and readable only by root, when the store is at the top of an ext4 volume.
		case key == "lost+found":
			return fs.SkipDir
		case entry.IsDir():
			return nil
		default:
			return visit(key)
		}
	})
}
