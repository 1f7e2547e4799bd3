FALLBACK_LANGUAGE = "en"

# One SMS holds 70 characters in UCS-2, and Kannel truncates a longer text.
CODE_TEMPLATES = {
    "ar": "رمزك في Pipit هو {code}",
    "en": "Your Pipit code is {code}",
    "es": "Tu código de Pipit es {code}",
    "fr": "Votre code Pipit est {code}",
}


def format_code_text(code: str, locale: str) -> str:
    """Return the SMS for `code` in the language of the BCP 47 tag `locale`, or else in English."""
    language = locale.partition("-")[0]
    return CODE_TEMPLATES.get(language, CODE_TEMPLATES[FALLBACK_LANGUAGE]).format(code=code)
