from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

DEFAULT_PHONE_REGION = "RU"


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164 form, or None if it is not a valid phone number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def validate_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise PydanticCustomError("phone_invalid", "Input is not a valid phone number")
    return phone


Phone = Annotated[str, Field(max_length=40), AfterValidator(validate_phone)]
