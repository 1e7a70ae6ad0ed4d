package httpapi

import (
	"context"
	"fmt"
	"time"

	"roadseal/server/api/apiserver"
)

const healthTimeout = 3 * time.Second

func (h handler) ListAnnouncements(ctx context.Context, request apiserver.ListAnnouncementsRequestObject) (apiserver.ListAnnouncementsResponseObject, error) {
	acceptLanguage := ""
	if request.Params.AcceptLanguage != nil {
		acceptLanguage = *request.Params.AcceptLanguage
	}
	announcements, err := h.Announcements.List(ctx, acceptLanguage)
	return apiserver.ListAnnouncements200JSONResponse(announcements), err
}

func (h handler) CheckHealth(ctx context.Context, _ apiserver.CheckHealthRequestObject) (apiserver.CheckHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()
	if err := h.PingDatabase(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return apiserver.CheckHealth200Response{}, nil
}
