package httpapi

import (
	"context"

	"roadseal/server/api"
	"roadseal/server/api/apiserver"
	"roadseal/server/internal/account"
	"roadseal/server/internal/timestamp"
)

func (h handler) SignUp(ctx context.Context, request apiserver.SignUpRequestObject) (apiserver.SignUpResponseObject, error) {
	if err := h.countAddressAttempt(ctx); err != nil {
		return nil, err
	}
	grant, err := h.Accounts.SignUp(ctx, *request.Body)
	return apiserver.SignUp201JSONResponse(toSession(grant)), err
}

func (h handler) SignIn(ctx context.Context, request apiserver.SignInRequestObject) (apiserver.SignInResponseObject, error) {
	if err := h.countAddressAttempt(ctx); err != nil {
		return nil, err
	}
	grant, err := h.Accounts.SignIn(ctx, *request.Body)
	return apiserver.SignIn200JSONResponse(toSession(grant)), err
}

func (h handler) SignInWithGoogle(ctx context.Context, request apiserver.SignInWithGoogleRequestObject) (apiserver.SignInWithGoogleResponseObject, error) {
	if err := h.countAddressAttempt(ctx); err != nil {
		return nil, err
	}
	grant, err := h.Accounts.SignInWithGoogle(ctx, *request.Body)
	return apiserver.SignInWithGoogle200JSONResponse(toSession(grant)), err
}

func (h handler) ConfirmPasswordReset(ctx context.Context, request apiserver.ConfirmPasswordResetRequestObject) (apiserver.ConfirmPasswordResetResponseObject, error) {
	if err := h.countAddressAttempt(ctx); err != nil {
		return nil, err
	}
	grant, err := h.Accounts.ConfirmPasswordReset(ctx, *request.Body)
	return apiserver.ConfirmPasswordReset200JSONResponse(toSession(grant)), err
}

func (h handler) RequestPasswordReset(ctx context.Context, request apiserver.RequestPasswordResetRequestObject) (apiserver.RequestPasswordResetResponseObject, error) {
	if err := h.countAddressAttempt(ctx); err != nil {
		return nil, err
	}
	return apiserver.RequestPasswordReset202Response{}, h.Accounts.RequestPasswordReset(ctx, request.Body.Email)
}

func (h handler) SignOut(ctx context.Context, _ apiserver.SignOutRequestObject) (apiserver.SignOutResponseObject, error) {
	return apiserver.SignOut204Response{}, h.Accounts.SignOut(ctx, getCaller(ctx).token)
}

func (h handler) GetAccount(ctx context.Context, _ apiserver.GetAccountRequestObject) (apiserver.GetAccountResponseObject, error) {
	return apiserver.GetAccount200JSONResponse(h.toAccount(getCaller(ctx).user)), nil
}

func (h handler) UpdateAccount(ctx context.Context, request apiserver.UpdateAccountRequestObject) (apiserver.UpdateAccountResponseObject, error) {
	user, err := h.Accounts.UpdateLocale(ctx, getCaller(ctx).user, request.Body.Locale)
	return apiserver.UpdateAccount200JSONResponse(h.toAccount(user)), err
}

func (h handler) DeleteAccount(ctx context.Context, request apiserver.DeleteAccountRequestObject) (apiserver.DeleteAccountResponseObject, error) {
	return apiserver.DeleteAccount204Response{}, h.Accounts.Delete(ctx, getCaller(ctx).user, *request.Body)
}

func toSession(grant account.Grant) api.Session {
	user := grant.User
	return api.Session{
		Token: grant.Token,
		User:  api.User{ID: user.ID, Email: user.Email, Provider: user.Provider(), Locale: user.Locale, CreatedAt: timestamp.Format(user.CreatedAt)},
	}
}

func (h handler) toAccount(user account.User) api.Account {
	return api.Account{
		ID:               user.ID,
		Email:            user.Email,
		Provider:         user.Provider(),
		Locale:           user.Locale,
		CreatedAt:        timestamp.Format(user.CreatedAt),
		StorageUsedBytes: user.StorageUsedBytes,
		QuotaBytes:       h.Uploads.QuotaBytes(),
	}
}
