// Command roadseal-server runs and administers the Roadseal server.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the graceful shutdown.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand(env.ToMap(os.Environ())).Run(ctx, os.Args); err != nil {
		fmt.Fprintln(os.Stderr, "roadseal-server:", err)
		os.Exit(1)
	}
}

func newRootCommand(environment map[string]string) *cli.Command {
	actions := commandActions{environment: environment}
	return &cli.Command{
		Name:  "roadseal-server",
		Usage: "run and administer the Roadseal server, which is configured by environment variables",
		Commands: []*cli.Command{
			{Name: "serve", Usage: "answer requests and run the cleanup job", Action: actions.serve},
			{Name: "migrate", Usage: "apply pending migrations to DATABASE_URL", Action: actions.migrate},
			{
				Name:   "generate-key",
				Usage:  "write a new receipt key",
				Flags:  []cli.Flag{&cli.StringFlag{Name: "output", Usage: "the `FILE` to create", Required: true}},
				Action: actions.generateKey,
			},
			{
				Name:   "publish-announcement",
				Usage:  "publish an announcement with its translations",
				Flags:  []cli.Flag{&cli.StringFlag{Name: "file", Usage: "a JSON `FILE` with a title and a body for each locale", Required: true}},
				Action: actions.publishAnnouncement,
			},
			{Name: "check-blobs", Usage: "rehash every stored video and report damage", Action: actions.checkBlobs},
		},
	}
}
