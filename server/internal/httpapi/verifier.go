package httpapi

import (
	"os"
	"strings"

	"github.com/labstack/echo/v5"
)

// VerifierPath is where the reviewer's page is served.
const VerifierPath = "/verify"

const apiContentSecurityPolicy = "default-src 'none'; frame-ancestors 'none'; sandbox"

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

// setSecurityHeaders keeps every response out of caches, search indexes and referrers, and stops a
// browser from running an uploaded file as a page.
func setSecurityHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderContentSecurityPolicy, apiContentSecurityPolicy)
		header.Set(echo.HeaderReferrerPolicy, "no-referrer")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		header.Set("X-Robots-Tag", "noindex, nofollow")
		return next(c)
	}
}

func setVerifierHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-cache")
		header.Set(echo.HeaderContentSecurityPolicy, verifierContentSecurityPolicy)
		return next(c)
	}
}

// registerVerifier reads the files at each request, so a new build needs no restart.
func registerVerifier(router *echo.Echo, directory string) {
	files := os.DirFS(directory)
	router.FileFS(VerifierPath, "index.html", files, setVerifierHeaders)
	router.StaticFS(VerifierPath+"/", files, setVerifierHeaders)
}
