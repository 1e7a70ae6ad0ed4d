// Package announcement publishes translated announcements and lists them in the reader's language.
package announcement

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/timestamp"
)

const (
	listLimit      = 100
	maxTitleLength = 200
	maxBodyLength  = 5000
)

// Translation is an announcement's plain text in one language.
type Translation struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

// Translations must include English, the fallback.
type Translations map[api.Locale]Translation

type announcement struct {
	ID           string
	Translations Translations `gorm:"serializer:json"`
	PublishedAt  time.Time
}

// Service implements the announcement operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Publish stores an announcement and returns its id.
func (s *Service) Publish(ctx context.Context, translations Translations) (string, error) {
	if err := translations.validate(); err != nil {
		return "", err
	}
	published := announcement{ID: uuid.NewString(), Translations: translations, PublishedAt: time.Now()}
	if err := s.db.WithContext(ctx).Create(&published).Error; err != nil {
		return "", fmt.Errorf("create announcement: %w", err)
	}
	return published.ID, nil
}

func (t Translations) validate() error {
	var errs []error
	if _, hasEnglish := t[api.LocaleEn]; !hasEnglish {
		errs = append(errs, errors.New("en: the English translation is required"))
	}
	for locale, translation := range t {
		if !locale.Valid() {
			errs = append(errs, fmt.Errorf("%s: expected one of the locales en, ko, ja and es", locale))
		}
		errs = append(errs,
			checkLength(string(locale)+".title", translation.Title, maxTitleLength),
			checkLength(string(locale)+".body", translation.Body, maxBodyLength),
		)
	}
	return errors.Join(errs...)
}

func checkLength(field, text string, maxLength int) error {
	if strings.TrimSpace(text) == "" || utf8.RuneCountInString(text) > maxLength {
		return fmt.Errorf("%s: expected 1 to %d characters", field, maxLength)
	}
	return nil
}

// List returns the latest announcements, newest first, each in the first language of the
// Accept-Language value that it has, else in English.
func (s *Service) List(ctx context.Context, acceptLanguage string) ([]api.Announcement, error) {
	var rows []announcement
	if err := s.db.WithContext(ctx).Order("published_at DESC").Limit(listLimit).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list announcements: %w", err)
	}
	preferences, _, err := language.ParseAcceptLanguage(acceptLanguage)
	if err != nil {
		// An unknown language makes the header unparsable, and English is the answer for it.
		preferences = nil
	}
	announcements := make([]api.Announcement, len(rows))
	for i, row := range rows {
		translation := row.Translations.selectTranslation(preferences)
		announcements[i] = api.Announcement{ID: row.ID, Title: translation.Title, Body: translation.Body, PublishedAt: timestamp.Format(row.PublishedAt)}
	}
	return announcements, nil
}

func (t Translations) selectTranslation(preferences []language.Tag) Translation {
	for _, preference := range preferences {
		base, _ := preference.Base()
		if translation, exists := t[api.Locale(base.String())]; exists {
			return translation
		}
	}
	return t[api.LocaleEn]
}
