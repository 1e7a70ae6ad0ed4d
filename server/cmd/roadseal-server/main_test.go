package main

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/account"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/database"
	"roadseal/server/internal/database/tempdb"
	"roadseal/server/internal/upload"
)

func runCommand(t *testing.T, environment map[string]string, args ...string) (string, error) {
	var output bytes.Buffer
	command := newRootCommand(environment)
	command.Writer, command.ErrWriter = &output, &output
	err := command.Run(t.Context(), append([]string{"roadseal-server"}, args...))
	return output.String(), err
}

func writeTemporaryFile(t *testing.T, content string) string {
	path := filepath.Join(t.TempDir(), "input")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestGenerateKeyWritesPrivateLoadableKey(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "keys", "receipt.pem")

	output, err := runCommand(t, nil, "generate-key", "--output", path)

	require.NoError(t, err)
	signer, err := chain.LoadKeyFile(path)
	require.NoError(t, err)
	assert.Contains(t, output, signer.Key().KeyID)
	info, err := os.Stat(path)
	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode())
}

func TestGenerateKeyNeverReplacesFile(t *testing.T) {
	t.Parallel()
	_, err := runCommand(t, nil, "generate-key", "--output", writeTemporaryFile(t, "existing"))

	require.ErrorIs(t, err, os.ErrExist)
}

func TestStorageCommandsNeedMigratedDatabase(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": tempdb.CreateForTest(t).URL, "BLOB_DIRECTORY": t.TempDir()}
	_, err := runCommand(t, environment, "check-blobs")
	require.ErrorContains(t, err, "run `roadseal-server migrate`")

	for range 2 {
		_, err = runCommand(t, environment, "migrate")
		require.NoError(t, err)
	}

	output, err := runCommand(t, environment, "check-blobs")
	require.NoError(t, err)
	assert.Equal(t, "checked 0 videos: none is damaged\n", output)
}

func TestCheckBlobsNamesBlobsOfDamagedVideo(t *testing.T) {
	t.Parallel()
	const userID, uploadID = "11111111-1111-4111-8111-111111111111", "22222222-2222-4222-8222-222222222222"
	environment := map[string]string{"DATABASE_URL": tempdb.CreateMigrated(t).URL, "BLOB_DIRECTORY": t.TempDir()}
	db, err := database.Open(t.Context(), environment["DATABASE_URL"])
	require.NoError(t, err)
	require.NoError(t, db.Create(&account.User{ID: userID, PasswordHash: new("")}).Error)
	require.NoError(t, db.Create(&upload.Upload{
		ID: uploadID, UserID: userID, SegmentID: uploadID, SizeBytes: 1, State: upload.StateCompleted,
		BlockKeys: []string{"lost"}, HashState: []byte{},
	}).Error)
	require.NoError(t, database.Close(db))

	output, err := runCommand(t, environment, "check-blobs")

	require.EqualError(t, err, "1 of 1 videos are damaged")
	assert.Contains(t, output, "blobs 11111111-1111-4111-8111-111111111111/22222222-2222-4222-8222-222222222222_*")
}

func TestPublishAnnouncementAcceptsByteOrderMark(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": tempdb.CreateMigrated(t).URL}
	path := writeTemporaryFile(t, "\ufeff{\r\n\"en\": {\"title\": \"Title\", \"body\": \"Text\"}}\r\n")

	output, err := runCommand(t, environment, "publish-announcement", "--file", path)

	require.NoError(t, err)
	assert.Contains(t, output, "published announcement")
}

func TestPublishAnnouncementNamesInvalidField(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": tempdb.CreateMigrated(t).URL}

	for expectedMessage, content := range map[string]string{
		"the English translation is required": `{"ko": {"title": "제목", "body": "본문"}}`,
		"en.body: expected 1 to 5000":         `{"en": {"title": "Title", "text": "Text"}}`,
		"fr: expected one of the locales":     `{"fr": {"title": "Titre", "body": "Texte"}}`,
	} {
		_, err := runCommand(t, environment, "publish-announcement", "--file", writeTemporaryFile(t, content))
		assert.ErrorContains(t, err, expectedMessage)
	}
}
