package app_test

import (
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const mailTimeout = 30 * time.Second

var resetCodePattern = regexp.MustCompile(`\b\d{8}\b`)

type receivedMail struct {
	recipient string
	subject   string
	body      string
}

// mailbox is an SMTP server on the loopback interface.
type mailbox struct {
	t           *testing.T
	environment environment
	messages    chan receivedMail
}

func newMailbox(t *testing.T) *mailbox {
	listener := listenOnLoopback(t)
	box := &mailbox{t: t, messages: make(chan receivedMail, 10), environment: environment{
		"SMTP_URL": "smtp://" + listener.Addr().String(), "MAIL_FROM": "Roadseal <no-reply@roadseal.example>",
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return mailSession{box}, nil }))
	var serving sync.WaitGroup
	serving.Go(func() { assert.ErrorIs(t, server.Serve(listener), net.ErrClosed) })
	t.Cleanup(func() {
		assert.NoError(t, listener.Close())
		serving.Wait()
	})
	return box
}

func (m *mailbox) waitForMail() receivedMail {
	m.t.Helper()
	select {
	case message := <-m.messages:
		return message
	case <-time.After(mailTimeout):
		require.FailNow(m.t, "no mail arrived")
		return receivedMail{}
	}
}

func (m *mailbox) requestResetCode(driver client) string {
	m.t.Helper()
	driver.send("POST /auth/reset", object{"email": driverEmail}).requireStatus(202)
	return resetCodePattern.FindString(m.waitForMail().body)
}

type mailSession struct {
	box *mailbox
}

func (mailSession) Reset()                               {}
func (mailSession) Logout() error                        { return nil }
func (mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (mailSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s mailSession) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.box.messages <- receivedMail{recipient: message.Header.Get("To"), subject: subject, body: string(body)}
	return errors.Join(subjectErr, bodyErr)
}
