// Package timestamp converts times to and from the only text form that the evidence format allows.
package timestamp

import (
	"fmt"
	"time"
)

const layout = "2006-01-02T15:04:05.000Z"

// Format prints t in UTC with exactly three fraction digits.
func Format(t time.Time) string {
	return t.UTC().Format(layout)
}

// Parse accepts only text that Format prints back unchanged.
func Parse(text string) (time.Time, error) {
	t, err := time.Parse(layout, text)
	if err != nil || Format(t) != text {
		return time.Time{}, fmt.Errorf("expected a UTC time of the form %s", layout)
	}
	return t, nil
}
