package app_test

import (
	"crypto/ed25519"
	"encoding/hex"
	"errors"
	"fmt"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/timestamp"
)

func decodeReceipts(r response) []api.LinkReceipt {
	r.t.Helper()
	return decodeOK[api.ReceiptList](r).Receipts
}

func (c client) requireValidReceipt(chainID string, link api.Link, receipt api.LinkReceipt) {
	c.t.Helper()
	keys := decodeOK[api.ReceiptKeyList](c.withToken("").send("GET /receipt-keys", nil)).Keys
	keyIndex := slices.IndexFunc(keys, func(key api.ReceiptKey) bool { return key.KeyID == receipt.KeyID })
	require.NotEqual(c.t, -1, keyIndex, "the receipt's key is not listed")
	publicKey, keyErr := hex.DecodeString(keys[keyIndex].PublicKey)
	signature, signatureErr := hex.DecodeString(receipt.Signature)
	require.NoError(c.t, errors.Join(keyErr, signatureErr))
	message := fmt.Sprintf(`{"chainId":%q,"linkHash":%q,"receivedAt":%q,"sequence":%d,"type":"roadseal.receipt.v1"}`,
		chainID, link.LinkHash, receipt.ReceivedAt, link.Sequence)
	require.True(c.t, ed25519.Verify(publicKey, []byte(message), signature))
}

func rehashLink(t *testing.T, link api.Link) api.Link {
	linkHash, err := chain.ComputeLinkHash(link)
	require.NoError(t, err)
	link.LinkHash = linkHash
	return link
}

func TestEveryLinkOfLargestBatchGetsReceipt(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 500)

	receipts := decodeReceipts(driver.appendLinks(trip, trip.links...))

	require.Len(t, receipts, 500)
	driver.requireValidReceipt(trip.ChainID, trip.links[499], receipts[499])
}

func TestReceiptCarriesServerTime(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 1)

	receivedAt, err := timestamp.Parse(decodeReceipts(driver.appendLinks(trip, trip.links...))[0].ReceivedAt)

	require.NoError(t, err)
	assert.WithinDuration(t, time.Now(), receivedAt, time.Minute)
}

func TestStoredLinksKeepOriginalReceiptsWhenNewOnesFollow(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 3)
	original := decodeReceipts(driver.appendLinks(trip, trip.links[:2]...))

	receipts := decodeReceipts(driver.appendLinks(trip, trip.links[1:]...))

	assert.Equal(t, original[1], receipts[0])
	driver.requireValidReceipt(trip.ChainID, trip.links[2], receipts[1])
}

func TestBatchWithWrongLinkHashStoresNothing(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 2)
	trip.links[1].DurationMs++

	refusal := driver.appendLinks(trip, trip.links...).requireProblem(422, "link_hash_mismatch")

	assert.Equal(t, new("links.1.linkHash"), refusal.Field)
	assert.Empty(t, driver.listSegments())
}

func TestGapReturnsHead(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 3)

	assert.Nil(t, driver.appendLinks(trip, trip.links[2]).requireProblem(409, "chain_gap").Head)

	driver.appendLinks(trip, trip.links[0]).requireStatus(200)
	assert.Equal(t, &api.ChainHead{Sequence: 0, LinkHash: trip.links[0].LinkHash}, driver.appendLinks(trip, trip.links[2]).requireProblem(409, "chain_gap").Head)
}

func TestLinkThatContradictsChainIsFork(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 2)
	driver.appendLinks(trip, trip.links[0]).requireStatus(200)
	rewritten, detached, reusedID := trip.links[0], trip.links[1], trip.links[1]
	rewritten.StartedAt = "2024-01-01T00:00:00.000Z"
	detached.PrevLinkHash = chain.GenesisHash
	reusedID.ID = trip.links[0].ID

	for _, link := range []api.Link{rewritten, detached, reusedID} {
		driver.appendLinks(trip, rehashLink(t, link)).requireProblem(409, "chain_fork")
	}
	assert.Len(t, driver.listSegments(), 1)
}

func TestChainOfOtherUserCannotBeExtended(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	trip := recordTrip(t, tripStart, 2)
	server.signUp(driverEmail).appendLinks(trip, trip.links[0]).requireStatus(200)

	server.signUp(otherEmail).appendLinks(trip, trip.links[1]).requireProblem(404, "not_found")

	assert.Equal(t, 1, server.countRows("links"))
}

func TestLinkThatSkipsSequenceAfterHeadIsGap(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 2)
	driver.appendLinks(trip, trip.links[0]).requireStatus(200)
	trip.links[1].Sequence = 2

	driver.appendLinks(trip, trip.links[1]).requireProblem(409, "chain_gap")
}

func TestChainMustStartFromZeros(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 2)
	trip.links[1].Sequence = 0

	driver.appendLinks(trip, trip.links[1]).requireProblem(409, "chain_fork")
}

func TestBatchMustBeConsecutive(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 3)

	driver.appendLinks(trip, trip.links[0], trip.links[2]).requireInvalidField("links.1.sequence")
}

func TestConcurrentAppendsGetSameReceipts(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 8)

	var pending []<-chan response
	for linkCount := 1; linkCount <= 8; linkCount++ {
		pending = append(pending, driver.sendInBackground("POST "+trip.LinksPath(), api.LinkBatch{Links: trip.links[:linkCount]}))
	}

	expected := decodeReceipts(driver.appendLinks(trip, trip.links...))
	for i, result := range pending {
		assert.Equal(t, expected[:i+1], decodeReceipts(<-result))
	}
}

func TestNewLinksAreLimitedTo50000PerDay(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	trip := recordTrip(t, tripStart, 3)
	driver.appendLinks(trip, trip.links[0]).requireStatus(200)
	server.executeSQL("UPDATE users SET link_count = 49999")

	driver.appendLinks(trip, trip.links[:2]...).requireStatus(200)
	driver.appendLinks(trip, trip.links...).requireProblem(429, "rate_limited")

	server.executeSQL("UPDATE users SET link_count_date = link_count_date - 1")
	driver.appendLinks(trip, trip.links...).requireStatus(200)
}

func TestReceiptsStayValidAfterKeyRotation(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	trip := recordTrip(t, tripStart, 2)
	driver.appendLinks(trip, trip.links[0]).requireStatus(200)
	keyFile := filepath.Join(t.TempDir(), "next-key.pem")
	_, err := chain.GenerateKeyFile(keyFile)
	require.NoError(t, err)

	rotated := server.addInstance(environment{"RECEIPT_KEY_FILE": keyFile}).withToken(driver.api.Token)

	receipts := decodeReceipts(rotated.appendLinks(trip, trip.links...))
	assert.NotEqual(t, receipts[0].KeyID, receipts[1].KeyID)
	rotated.requireValidReceipt(trip.ChainID, trip.links[0], receipts[0])
	rotated.requireValidReceipt(trip.ChainID, trip.links[1], receipts[1])
}
