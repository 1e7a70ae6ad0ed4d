package timestamp_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"roadseal/server/internal/timestamp"
)

func TestFormatKeepsTrailingZerosInUTC(t *testing.T) {
	t.Parallel()
	seoul := time.FixedZone("KST", 9*60*60)

	assert.Equal(t, "2027-01-09T08:41:00.120Z", timestamp.Format(time.Date(2027, time.January, 9, 17, 41, 0, 120_999_999, seoul)))
}

func TestParseRefusesTextThatPrintsBackDifferently(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"2027-01-09T08:40:60.000Z", "2027-02-30T08:41:00.000Z", "2027-01-09T8:41:00.000Z", "2027-01-09T08:41:00,000Z",
		"2027-01-09T08:41:00.12Z", "2027-01-09T08:41:00.000+00:00", "",
	} {
		_, err := timestamp.Parse(text)
		assert.Error(t, err, text)
	}
}
