package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/urfave/cli/v3"
	"golang.org/x/sync/errgroup"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"gorm.io/gorm"

	"roadseal/server/internal/announcement"
	"roadseal/server/internal/app"
	"roadseal/server/internal/blob"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/config"
	"roadseal/server/internal/database"
	"roadseal/server/internal/upload"
)

type commandActions struct {
	environment map[string]string
}

func (a commandActions) runWithDatabase(ctx context.Context, action func(*gorm.DB) error) error {
	settings, err := config.LoadDatabase(a.environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	return errors.Join(action(db), database.Close(db))
}

func (a commandActions) runWithStorage(ctx context.Context, action func(*gorm.DB, blob.Store) error) error {
	settings, err := config.LoadStorage(a.environment)
	if err != nil {
		return err
	}
	return a.runWithDatabase(ctx, func(db *gorm.DB) error {
		if err := database.CheckMigrated(ctx, db); err != nil {
			return err
		}
		blobs, err := blob.NewStore(ctx, settings)
		if err != nil {
			return err
		}
		return action(db, blobs)
	})
}

func (a commandActions) serve(ctx context.Context, command *cli.Command) error {
	settings, err := config.LoadServer(a.environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(command.Root().ErrWriter, nil))
	return a.runWithStorage(ctx, func(db *gorm.DB, blobs blob.Store) error {
		instance, err := app.New(ctx, settings, db, blobs, logger)
		if err != nil {
			return err
		}
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
		if err != nil {
			return fmt.Errorf("HTTP_ADDRESS: %w", err)
		}
		logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
		group, ctx := errgroup.WithContext(ctx)
		group.Go(func() error { return instance.Serve(ctx, listener) })
		group.Go(func() error {
			instance.RunCleanupJob(ctx)
			return nil
		})
		return group.Wait()
	})
}

func (a commandActions) migrate(ctx context.Context, _ *cli.Command) error {
	return a.runWithDatabase(ctx, func(db *gorm.DB) error { return database.Migrate(ctx, db) })
}

func (commandActions) generateKey(_ context.Context, command *cli.Command) error {
	signer, err := chain.GenerateKeyFile(command.String("output"))
	if err != nil {
		return err
	}
	fmt.Fprintf(command.Root().Writer, "wrote receipt key %s to %s\n", signer.Key().KeyID, command.String("output"))
	return nil
}

func (a commandActions) publishAnnouncement(ctx context.Context, command *cli.Command) error {
	translations, err := readTranslations(command.String("file"))
	if err != nil {
		return err
	}
	return a.runWithDatabase(ctx, func(db *gorm.DB) error {
		id, err := announcement.NewService(db).Publish(ctx, translations)
		if err != nil {
			return err
		}
		fmt.Fprintf(command.Root().Writer, "published announcement %s\n", id)
		return nil
	})
}

func readTranslations(path string) (announcement.Translations, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	// Windows editors write a byte order mark, and sometimes UTF-16.
	content, _, err = transform.Bytes(unicode.BOMOverride(encoding.UTF8Validator), content)
	if err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	var translations announcement.Translations
	if err := json.Unmarshal(content, &translations); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return translations, nil
}

func (a commandActions) checkBlobs(ctx context.Context, command *cli.Command) error {
	output := command.Root().Writer
	return a.runWithStorage(ctx, func(db *gorm.DB, blobs blob.Store) error {
		damagedCount := 0
		checkedCount, err := upload.CheckBlobs(ctx, db, blobs, func(damage upload.Damage) {
			damagedCount++
			fmt.Fprintf(output, "damaged: segment %s, blobs %s*: %v\n", damage.Upload.SegmentID, damage.Upload.KeyPrefix(), damage.Cause)
		})
		if err != nil {
			return err
		}
		if damagedCount > 0 {
			return fmt.Errorf("%d of %d videos are damaged", damagedCount, checkedCount)
		}
		fmt.Fprintf(output, "checked %d videos: none is damaged\n", checkedCount)
		return nil
	})
}
