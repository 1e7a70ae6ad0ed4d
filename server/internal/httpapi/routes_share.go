package httpapi

import (
	"context"

	"roadseal/server/api/apiserver"
)

func (h handler) CreateShare(ctx context.Context, request apiserver.CreateShareRequestObject) (apiserver.CreateShareResponseObject, error) {
	created, err := h.Shares.Create(ctx, getUserID(ctx), *request.Body)
	return apiserver.CreateShare201JSONResponse(created), err
}

func (h handler) ListShares(ctx context.Context, _ apiserver.ListSharesRequestObject) (apiserver.ListSharesResponseObject, error) {
	shares, err := h.Shares.List(ctx, getUserID(ctx))
	return apiserver.ListShares200JSONResponse{Shares: shares}, err
}

func (h handler) RevokeShare(ctx context.Context, request apiserver.RevokeShareRequestObject) (apiserver.RevokeShareResponseObject, error) {
	return apiserver.RevokeShare204Response{}, h.Shares.Revoke(ctx, getUserID(ctx), request.ID)
}

func (h handler) GetSharedEvidence(ctx context.Context, _ apiserver.GetSharedEvidenceRequestObject) (apiserver.GetSharedEvidenceResponseObject, error) {
	evidence, err := h.Shares.GetEvidence(ctx, getCaller(ctx).share)
	return apiserver.GetSharedEvidence200JSONResponse(evidence), err
}

func (h handler) GetSharedManifest(ctx context.Context, _ apiserver.GetSharedManifestRequestObject) (apiserver.GetSharedManifestResponseObject, error) {
	manifest, err := h.Shares.GetManifest(ctx, getCaller(ctx).share)
	return apiserver.GetSharedManifest200JSONResponse(manifest), err
}

func (h handler) GetSharedVideo(ctx context.Context, request apiserver.GetSharedVideoRequestObject) (apiserver.GetSharedVideoResponseObject, error) {
	content, err := h.Shares.OpenVideo(ctx, getCaller(ctx).share, request.Index)
	return newVideoResponse(ctx, content), err
}
