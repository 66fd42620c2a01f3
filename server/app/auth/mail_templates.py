from typing import NamedTuple

from app.auth.schemas import Language


class MailTemplate(NamedTuple):
    subject: str
    body: str


MAIL_TEMPLATES: dict[Language, MailTemplate] = {
    "en": MailTemplate(
        "{code} is your Emberlog code",
        "Your Emberlog sign-in code is {code}\n\n"
        "It works once and expires in {minutes} minutes. "
        "If you didn't ask for it, you can ignore this email.",
    ),
    "es": MailTemplate(
        "{code} es tu código de Emberlog",
        "Tu código para iniciar sesión en Emberlog es {code}\n\n"
        "Solo sirve una vez y caduca en {minutes} minutos. "
        "Si no lo has pedido, puedes ignorar este correo.",
    ),
    "de": MailTemplate(
        "{code} ist dein Emberlog-Code",
        "Dein Anmeldecode für Emberlog lautet {code}\n\n"
        "Er gilt einmal und läuft in {minutes} Minuten ab. "
        "Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
    ),
    "fr": MailTemplate(
        "{code} est votre code Emberlog",
        "Votre code de connexion à Emberlog est {code}\n\n"
        "Il ne sert qu’une fois et expire dans {minutes} minutes. "
        "Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.",
    ),
    "pt": MailTemplate(
        "{code} é o seu código do Emberlog",
        "Seu código para entrar no Emberlog é {code}\n\n"
        "Ele só funciona uma vez e expira em {minutes} minutos. "
        "Se você não o solicitou, pode ignorar este e-mail.",
    ),
    "zh": MailTemplate(
        "{code} 是你的 Emberlog 验证码",
        "你的 Emberlog 登录验证码是 {code}\n\n"
        "验证码仅可使用一次，{minutes} 分钟后失效。如果这不是你本人的操作，请忽略此邮件。",
    ),
    "ja": MailTemplate(
        "Emberlog の確認コード: {code}",
        "Emberlog のサインイン用の確認コードは {code} です。\n\n"
        "このコードは1回のみ使用でき、{minutes}分後に無効になります。"
        "お心当たりがない場合は、このメールを無視してください。",
    ),
}
