package mail

import (
	"fmt"
	"time"

	"roadseal/server/api"
)

type resetTranslation struct {
	subject string
	// codeFormat takes the code and its lifetime in minutes.
	codeFormat    string
	googleAccount string
	footer        string
}

var resetTranslations = map[api.Locale]resetTranslation{
	api.LocaleEn: {
		subject:       "Reset your Roadseal password",
		codeFormat:    "Enter this code in Roadseal to choose a new password:\n\n%s\n\nIt works once, for %d minutes. Don't share it with anyone.",
		googleAccount: "Your Roadseal account has no password, because you sign in with Google. Open Roadseal and continue with Google.",
		footer:        "If you didn't ask for this, ignore this email. Your account stays as it is.",
	},
	api.LocaleKo: {
		subject:       "Roadseal 비밀번호 재설정",
		codeFormat:    "새 비밀번호를 설정하려면 Roadseal에 다음 코드를 입력하세요.\n\n%s\n\n이 코드는 %d분 동안 한 번만 사용할 수 있습니다. 다른 사람에게 알려 주지 마세요.",
		googleAccount: "이 Roadseal 계정은 Google로 로그인하므로 비밀번호가 없습니다. Roadseal을 열고 Google로 로그인하세요.",
		footer:        "직접 요청하지 않았다면 이 메일을 무시하세요. 계정은 그대로 유지됩니다.",
	},
	api.LocaleJa: {
		subject:       "Roadsealのパスワード再設定",
		codeFormat:    "新しいパスワードを設定するには、Roadsealで次のコードを入力してください。\n\n%s\n\nこのコードは%d分間、1回だけ使えます。他の人には教えないでください。",
		googleAccount: "このRoadsealアカウントはGoogleでログインするため、パスワードはありません。Roadsealを開き、Googleでログインしてください。",
		footer:        "お心当たりがない場合は、このメールを無視してください。アカウントは変更されません。",
	},
	api.LocaleEs: {
		subject:       "Restablece tu contraseña de Roadseal",
		codeFormat:    "Escribe este código en Roadseal para elegir una contraseña nueva:\n\n%s\n\nSirve una sola vez, durante %d minutos. No lo compartas con nadie.",
		googleAccount: "Tu cuenta de Roadseal no tiene contraseña porque inicias sesión con Google. Abre Roadseal y continúa con Google.",
		footer:        "Si no lo has pedido, ignora este correo. Tu cuenta no cambiará.",
	},
}

func (t resetTranslation) buildMessage(text string) Message {
	return Message{Subject: t.subject, Body: text + "\n\n" + t.footer + "\n"}
}

// NewResetCodeMessage returns the email that carries a password reset code.
func NewResetCodeMessage(locale api.Locale, code string, lifetime time.Duration) Message {
	translation := resetTranslations[locale]
	return translation.buildMessage(fmt.Sprintf(translation.codeFormat, code, int(lifetime.Minutes())))
}

// NewGoogleAccountMessage returns the answer to a reset request for an account without a password.
func NewGoogleAccountMessage(locale api.Locale) Message {
	translation := resetTranslations[locale]
	return translation.buildMessage(translation.googleAccount)
}
