// Package mail writes and sends the server's email.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// Message is a plain-text email.
type Message struct {
	Subject string
	Body    string
}

// Sender sends through one SMTP server, with a new connection for each message.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a sender without contacting the server. An smtps URL uses implicit TLS. An smtp
// URL requires STARTTLS, except on the loopback interface.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", from, err)
	}
	server, err := url.Parse(smtpURL)
	if err != nil || server.Hostname() == "" || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		// The parse error would print the password.
		return nil, errors.New("SMTP_URL: expected smtp://[user:password@]host[:port] or smtps://[user:password@]host[:port]")
	}
	client, err := gomail.NewClient(server.Hostname(), getClientOptions(server)...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func getClientOptions(server *url.URL) []gomail.Option {
	var options []gomail.Option
	port := gomail.DefaultPortTLS
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case server.Scheme == "smtps":
		port = gomail.DefaultPortSSL
		options = append(options, gomail.WithSSL())
	case server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback():
		authType = gomail.SMTPAuthPlain
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if explicitPort, err := strconv.Atoi(server.Port()); err == nil {
		port = explicitPort
	}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return append(options, gomail.WithPort(port))
}

// Send delivers the message to the SMTP server.
func (s *Sender) Send(ctx context.Context, recipient string, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(email.From(s.from), email.To(recipient)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
