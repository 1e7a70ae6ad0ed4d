package httpapi

import (
	"os"
	"strings"

	"github.com/labstack/echo/v5"
)

// VerifierPath is where the reviewer's page is served.
const VerifierPath = "/verify"

var verifierContentSecurityPolicy = strings.Join([]string{
	"default-src 'none'",
	"script-src 'self'",
	"style-src 'self'",
	"font-src 'self'",
	"img-src 'self' data: blob:",
	"connect-src 'self'",
	"media-src blob:",
	"base-uri 'none'",
	"form-action 'none'",
	"frame-ancestors 'none'",
}, "; ")

func setVerifierHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-cache")
		header.Set(echo.HeaderContentSecurityPolicy, verifierContentSecurityPolicy)
		return next(c)
	}
}

// registerVerifier reads the files at each request, so a new build needs no restart.
func registerVerifier(router *echo.Echo, directory string) error {
	if _, err := os.ReadDir(directory); err != nil {
		return err
	}
	files := os.DirFS(directory)
	router.FileFS(VerifierPath, "index.html", files, setVerifierHeaders)
	router.StaticFS(VerifierPath+"/", files, setVerifierHeaders)
	return nil
}
