// Package token generates bearer tokens and the hashes under which they are stored.
package token

import (
	"crypto/rand"
	"crypto/sha256"
)

// Generate returns a URL-safe token with at least 128 random bits.
func Generate() string {
	return rand.Text()
}

// Hash returns the SHA-256 of the token, so that a database leak reveals no usable token.
func Hash(token string) []byte {
	sum := sha256.Sum256([]byte(token))
	return sum[:]
}
