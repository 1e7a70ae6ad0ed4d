package httpapi

import (
	"context"

	"roadseal/server/api"
	"roadseal/server/api/apiserver"
	"roadseal/server/internal/upload"
)

func (h handler) CreateUpload(ctx context.Context, request apiserver.CreateUploadRequestObject) (apiserver.CreateUploadResponseObject, error) {
	stored, err := h.Uploads.Create(ctx, getUserID(ctx), *request.Body)
	return apiserver.CreateUpload200JSONResponse(toUpload(stored)), err
}

func (h handler) GetUpload(ctx context.Context, request apiserver.GetUploadRequestObject) (apiserver.GetUploadResponseObject, error) {
	stored, err := h.Uploads.Get(ctx, getUserID(ctx), request.ID)
	return apiserver.GetUpload200JSONResponse(toUpload(stored)), err
}

func (h handler) WriteBlock(ctx context.Context, request apiserver.WriteBlockRequestObject) (apiserver.WriteBlockResponseObject, error) {
	block := upload.Block{Index: request.N, Content: request.Body, SizeBytes: getCaller(ctx).request.ContentLength}
	stored, err := h.Uploads.WriteBlock(ctx, getUserID(ctx), request.ID, block)
	return apiserver.WriteBlock200JSONResponse(toUpload(stored)), err
}

func (h handler) CompleteUpload(ctx context.Context, request apiserver.CompleteUploadRequestObject) (apiserver.CompleteUploadResponseObject, error) {
	stored, err := h.Uploads.Complete(ctx, getUserID(ctx), request.ID)
	return apiserver.CompleteUpload200JSONResponse(toUpload(stored)), err
}

func toUpload(stored upload.Upload) api.Upload {
	return api.Upload{
		ID:          stored.ID,
		BlockSize:   upload.BlockSizeBytes,
		TotalBlocks: stored.TotalBlocks(),
		BlocksDone:  stored.BlocksDone(),
		State:       api.UploadState(stored.State),
	}
}
