//go:build !linux

package blob

import "os"

// Only Linux can start writeback without waiting for it. Elsewhere the final fsync does all of it.
func startWriteback(*os.File, int64, int64) error {
	return nil
}
