// Package testvectors reads the evidence vectors that the Go and TypeScript tests share.
package testvectors

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"roadseal/server/api"
)

// Relative to the working directory of a test in a package directly under internal/.
const vectorsPath = "../../../testdata/evidence-vectors.json"

// Vectors is the part of the file that concerns the server. The first case is the unchanged trip.
type Vectors struct {
	TestOnlyPrivateKeySeed string           `json:"testOnlyPrivateKeySeed"`
	Keys                   []api.ReceiptKey `json:"keys"`
	Cases                  []struct {
		Manifest json.RawMessage   `json:"manifest"`
		Files    map[string]string `json:"files"`
	} `json:"cases"`
}

// Load reads the vectors.
func Load(t testing.TB) Vectors {
	t.Helper()
	content, err := os.ReadFile(vectorsPath)
	require.NoError(t, err)
	var vectors Vectors
	require.NoError(t, json.Unmarshal(content, &vectors))
	return vectors
}
