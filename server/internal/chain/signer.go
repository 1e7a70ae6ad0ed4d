package chain

import (
	"crypto/ed25519"
	"crypto/x509"
	"encoding/hex"
	"encoding/pem"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"roadseal/server/api"
	"roadseal/server/internal/timestamp"
)

const (
	receiptType  = "roadseal.receipt.v1"
	pemBlockType = "PRIVATE KEY"
	keyIDLength  = 16
)

// Signer signs receipts with one Ed25519 key.
type Signer struct {
	privateKey ed25519.PrivateKey
	key        api.ReceiptKey
}

// NewSigner returns a signer of the key.
func NewSigner(privateKey ed25519.PrivateKey) *Signer {
	publicKey := privateKey.Public().(ed25519.PublicKey)
	key := api.ReceiptKey{KeyID: hashToHex(publicKey)[:keyIDLength], PublicKey: hex.EncodeToString(publicKey)}
	return &Signer{privateKey: privateKey, key: key}
}

// Key returns the public key and its id.
func (s *Signer) Key() api.ReceiptKey {
	return s.key
}

// SignReceipt attests that the link arrived at receivedAt.
func (s *Signer) SignReceipt(chainID string, link api.Link, receivedAt time.Time) (api.Receipt, error) {
	receipt := api.Receipt{KeyID: s.key.KeyID, ReceivedAt: timestamp.Format(receivedAt)}
	message, err := marshalCanonical(map[string]any{
		"type":       receiptType,
		"chainId":    chainID,
		"sequence":   link.Sequence,
		"linkHash":   link.LinkHash,
		"receivedAt": receipt.ReceivedAt,
	})
	if err != nil {
		return api.Receipt{}, err
	}
	receipt.Signature = hex.EncodeToString(ed25519.Sign(s.privateKey, message))
	return receipt, nil
}

// GenerateKeyFile writes a new key as PKCS #8 PEM, readable only by its owner. It never replaces
// an existing file.
func GenerateKeyFile(path string) (*Signer, error) {
	_, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		return nil, fmt.Errorf("generate receipt key: %w", err)
	}
	encoded, err := x509.MarshalPKCS8PrivateKey(privateKey)
	if err != nil {
		return nil, fmt.Errorf("encode receipt key: %w", err)
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return nil, fmt.Errorf("create directory of receipt key file: %w", err)
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return nil, fmt.Errorf("create receipt key file: %w", err)
	}
	if err := errors.Join(pem.Encode(file, &pem.Block{Type: pemBlockType, Bytes: encoded}), file.Sync(), file.Close()); err != nil {
		return nil, fmt.Errorf("write receipt key file: %w", err)
	}
	return NewSigner(privateKey), nil
}

// LoadKeyFile reads an Ed25519 key in PKCS #8 PEM.
func LoadKeyFile(path string) (*Signer, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read RECEIPT_KEY_FILE: %w", err)
	}
	block, _ := pem.Decode(content)
	if block == nil || block.Type != pemBlockType {
		return nil, fmt.Errorf("RECEIPT_KEY_FILE %s: expected a PEM block of type %q", path, pemBlockType)
	}
	key, err := x509.ParsePKCS8PrivateKey(block.Bytes)
	if err != nil {
		return nil, fmt.Errorf("RECEIPT_KEY_FILE %s: %w", path, err)
	}
	privateKey, isEd25519 := key.(ed25519.PrivateKey)
	if !isEd25519 {
		return nil, fmt.Errorf("RECEIPT_KEY_FILE %s: expected an Ed25519 key, found %T", path, key)
	}
	return NewSigner(privateKey), nil
}
