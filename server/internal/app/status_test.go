package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/announcement"
)

func TestAnnouncementsAreNewestFirstInRequestedLanguageElseEnglish(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	for _, translations := range []announcement.Translations{
		{"en": {Title: "Older", Body: "Text"}, "ko": {Title: "이전", Body: "본문"}},
		{"en": {Title: "Newer", Body: "Text"}, "es": {Title: "Más reciente", Body: "Texto"}},
	} {
		_, err := announcement.NewService(server.db).Publish(t.Context(), translations)
		require.NoError(t, err)
	}

	for acceptLanguage, expectedTitles := range map[string][]string{
		"ko-KR":              {"Newer", "이전"},
		"fr, es-419;q=0.8":   {"Más reciente", "Older"},
		"ko;q=0.5, en;q=0.9": {"Newer", "Older"},
		"*":                  {"Newer", "Older"},
		"not a language;;":   {"Newer", "Older"},
	} {
		listed := decodeOK[[]api.Announcement](driver.withHeader("Accept-Language", acceptLanguage).send("GET /announcements", nil))
		assert.Equal(t, expectedTitles, []string{listed[0].Title, listed[1].Title}, acceptLanguage)
	}
}

func TestHealthFollowsDatabase(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)

	require.NoError(t, server.database.StartOutage(t.Context()))
	server.send("GET /healthz", nil).requireProblem(503, "service_unavailable")

	require.NoError(t, server.database.EndOutage(t.Context()))
	server.send("GET /healthz", nil).requireStatus(200)
}
