package httpapi

import "github.com/labstack/echo/v5"

const apiContentSecurityPolicy = "default-src 'none'; frame-ancestors 'none'; sandbox"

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
