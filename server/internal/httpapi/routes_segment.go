package httpapi

import (
	"context"

	"roadseal/server/api/apiserver"
)

func (h handler) AppendLinks(ctx context.Context, request apiserver.AppendLinksRequestObject) (apiserver.AppendLinksResponseObject, error) {
	receipts, err := h.Chains.AppendLinks(ctx, getUserID(ctx), request.ChainID, request.Body.Links)
	return apiserver.AppendLinks200JSONResponse{Receipts: receipts}, err
}

func (h handler) ListReceiptKeys(ctx context.Context, _ apiserver.ListReceiptKeysRequestObject) (apiserver.ListReceiptKeysResponseObject, error) {
	keys, err := h.Chains.ListKeys(ctx)
	return apiserver.ListReceiptKeys200JSONResponse{Keys: keys}, err
}

func (h handler) ListSegments(ctx context.Context, request apiserver.ListSegmentsRequestObject) (apiserver.ListSegmentsResponseObject, error) {
	page, err := h.Segments.List(ctx, getUserID(ctx), request.Params)
	return apiserver.ListSegments200JSONResponse(page), err
}

func (h handler) PutSegmentMetadata(ctx context.Context, request apiserver.PutSegmentMetadataRequestObject) (apiserver.PutSegmentMetadataResponseObject, error) {
	return apiserver.PutSegmentMetadata204Response{}, h.Segments.PutMetadata(ctx, getUserID(ctx), request.ID, *request.Body)
}

func (h handler) GetSegmentContent(ctx context.Context, request apiserver.GetSegmentContentRequestObject) (apiserver.GetSegmentContentResponseObject, error) {
	content, err := h.Uploads.OpenContent(ctx, getUserID(ctx), request.ID)
	return newVideoResponse(ctx, content), err
}

func (h handler) DeleteSegmentContent(ctx context.Context, request apiserver.DeleteSegmentContentRequestObject) (apiserver.DeleteSegmentContentResponseObject, error) {
	return apiserver.DeleteSegmentContent204Response{}, h.Segments.DeleteContent(ctx, getUserID(ctx), request.ID)
}

func (h handler) DeleteUnprotectedSegments(ctx context.Context, request apiserver.DeleteUnprotectedSegmentsRequestObject) (apiserver.DeleteUnprotectedSegmentsResponseObject, error) {
	result, err := h.Segments.DeleteUnprotected(ctx, getUserID(ctx), request.Body.OlderThanDays)
	return apiserver.DeleteUnprotectedSegments200JSONResponse(result), err
}
