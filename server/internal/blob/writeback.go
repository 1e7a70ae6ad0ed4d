package blob

import "os"

const writebackIntervalBytes = 1 << 20

// writebackWriter starts the disk write of each completed interval while later bytes are still
// arriving, which leaves the final fsync little to wait for.
type writebackWriter struct {
	file         *os.File
	writtenBytes int64
	startedBytes int64
}

func (w *writebackWriter) Write(chunk []byte) (int, error) {
	byteCount, err := w.file.Write(chunk)
	w.writtenBytes += int64(byteCount)
	if err != nil || w.writtenBytes-w.startedBytes < writebackIntervalBytes {
		return byteCount, err
	}
	// Ending on an interval boundary keeps the page that the next chunk continues out of writeback.
	endOffset := w.writtenBytes - w.writtenBytes%writebackIntervalBytes
	err = startWriteback(w.file, w.startedBytes, endOffset-w.startedBytes)
	w.startedBytes = endOffset
	return byteCount, err
}
