package upload

import (
	"crypto/rand"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
)

// BlockSizeBytes is the size of every block of an upload except the last.
const BlockSizeBytes = 4 << 20

// State is the stage of an upload.
type State string

// An upload keeps its row after deletion, so that later requests for it answer segment_deleted.
const (
	StateUploading State = "uploading"
	StateCompleted State = "completed"
	StateDeleted   State = "deleted"
)

// Upload is the video of one segment, stored as one blob per block.
type Upload struct {
	ID          string
	UserID      string
	SegmentID   string
	SizeBytes   int64
	Sha256      string
	IsProtected bool
	State       State
	BlockKeys   []string `gorm:"serializer:json"`
	// HashState is the marshaled SHA-256 state after the blocks of BlockKeys.
	HashState []byte
	CreatedAt time.Time
	UpdatedAt time.Time
}

// TotalBlocks returns the number of blocks of the whole video.
func (u Upload) TotalBlocks() int {
	return int((u.SizeBytes + BlockSizeBytes - 1) / BlockSizeBytes)
}

// BlocksDone returns the number of blocks stored.
func (u Upload) BlocksDone() int {
	return len(u.BlockKeys)
}

func (u Upload) getBlockSizeBytes(blockIndex int) int64 {
	return min(BlockSizeBytes, u.SizeBytes-int64(blockIndex)*BlockSizeBytes)
}

// KeyPrefix returns the start of the key of each of the upload's blocks.
func (u Upload) KeyPrefix() string {
	return u.UserID + "/" + u.ID + "_"
}

// The random suffix gives each of two racing requests its own blob.
func (u Upload) generateBlockKey(blockIndex int) string {
	return fmt.Sprintf("%s%02d_%s", u.KeyPrefix(), blockIndex, strings.ToLower(rand.Text()))
}

// parseBlockKey returns false for a key that generateBlockKey did not produce.
func parseBlockKey(key string) (uploadID string, isBlock bool) {
	userID, name, _ := strings.Cut(key, "/")
	uploadID, _, hasSuffix := strings.Cut(name, "_")
	return uploadID, hasSuffix && isCanonicalUUID(userID) && isCanonicalUUID(uploadID)
}

func isCanonicalUUID(text string) bool {
	id, err := uuid.Parse(text)
	return err == nil && id.String() == text
}
