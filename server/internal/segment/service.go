// Package segment joins what the server holds about a segment (link, metadata and video), and
// deletes segments from the backup.
package segment

import (
	"gorm.io/gorm"

	"roadseal/server/internal/upload"
)

// Service implements the segment operations.
type Service struct {
	db      *gorm.DB
	uploads *upload.Service
}

// NewService returns a service.
func NewService(db *gorm.DB, uploads *upload.Service) *Service {
	return &Service{db: db, uploads: uploads}
}
